import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import RunItemsPreview from "./RunItemsPreview";
import { SPACING } from "../../config/theme";
import Card from "../common/Card";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import RunStatusSteps from "../runs/RunStatusSteps";
import RunSummary from "../runs/RunSummary";

/** The frame of a run on Home: its summary, any `prompt`, then `caption` beside `action`. */
export default function RunCard({ run, prompt, caption, action, children }) {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate("Run", { runId: run.id })}
        style={styles.summary}
      >
        <RunSummary run={run} />
        <RunStatusSteps status={run.status} />
      </Touchable>
      {prompt}
      <RunItemsPreview run={run} />
      <View style={styles.actionRow}>
        <ThemedText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </ThemedText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  actionRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  // The caption takes the spare width on one line, and the button fills a line when it wraps.
  caption: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
