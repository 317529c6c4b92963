import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Icon from "../components/common/Icon";
import TabButton from "../components/common/TabButton";
import ThemedText from "../components/common/ThemedText";
import UnreadIndicator from "../components/common/UnreadIndicator";
import { SECTION_TONES } from "../config/theme";
import { useTheme } from "../contexts/ThemeContext";
import useTranslation from "../hooks/useTranslation";
import { selectHasUnreadMessages } from "../state/chat/selectors";

const TABS = {
  Home: { section: "home", icon: "home" },
  MyList: { section: "list", icon: "list" },
  Circles: { section: "circles", icon: "people" },
  Receipts: { section: "receipts", icon: "receipt" },
  OwnProfile: { section: "profile", icon: "person" },
};

export default function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasUnreadMessages = useSelector(selectHasUnreadMessages);

  function renderTab(route, index) {
    const { section, icon } = TABS[route.name];
    const isSelected = index === state.index;
    const tone = isSelected ? SECTION_TONES[section] : "neutral";
    const name = t(`common.tabs.${section}`);
    const hasIndicator = section === "circles" && hasUnreadMessages;
    return (
      <TabButton
        key={route.key}
        label={hasIndicator ? t("common.tabs.unread", { name }) : name}
        index={index}
        tabCount={state.routes.length}
        isSelected={isSelected}
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}
      >
        <View>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
          {hasIndicator && <UnreadIndicator />}
        </View>
        <ThemedText
          variant={isSelected ? "captionBold" : "caption"}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {name}
        </ThemedText>
      </TabButton>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center" },
  label: { fontSize: 12 },
});
