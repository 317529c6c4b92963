import { Asset } from "expo-asset";
import { Directory, File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { widgetsDirectory } from "expo-widgets";

import { BUDDY_IMAGE_PIXELS } from "../../config/buddies";

const BUILT_IN_IMAGES = {
  fox: require("../../assets/buddies/fox.png"),
  dog: require("../../assets/buddies/dog.png"),
  cat: require("../../assets/buddies/cat.png"),
  panda: require("../../assets/buddies/panda.png"),
  frog: require("../../assets/buddies/frog.png"),
  owl: require("../../assets/buddies/owl.png"),
  koala: require("../../assets/buddies/koala.png"),
  chick: require("../../assets/buddies/chick.png"),
};

async function loadBuiltInImage(buddyId) {
  const asset = await Asset.fromModule(BUILT_IN_IMAGES[buddyId]).downloadAsync();
  return asset.localUri;
}

async function createSquareThumbnail(photoUri) {
  const context = ImageManipulator.manipulate(photoUri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const thumbnail = await context
    .crop({ originX: (width - side) / 2, originY: (height - side) / 2, width: side, height: side })
    .resize({ width: BUDDY_IMAGE_PIXELS })
    .renderAsync();
  return (await thumbnail.saveAsync({ format: SaveFormat.PNG })).uri;
}

/** Replaces the image in the directory that the widget extension can read, and returns its URI. */
export default async function saveBuddyImage(buddyId, photoUri) {
  const sourceUri = await (photoUri ? createSquareThumbnail(photoUri) : loadBuiltInImage(buddyId));
  const directory = new Directory(widgetsDirectory);
  directory.list().forEach((file) => file.delete());
  // The name changes with the buddy, because iOS redraws the activity only when its props change.
  const file = new File(directory, `${buddyId}.png`);
  await new File(sourceUri).copy(file);
  return file.uri;
}
