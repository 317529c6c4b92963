import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export default {
  /** The file stays in the cache directory: on Android, the receiving app reads it later. */
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
