import { useNavigation, useRoute } from "@react-navigation/native";

import useChatTabOption from "../../hooks/useChatTabOption";
import useTranslation from "../../hooks/useTranslation";
import ThreadView from "../chat/ThreadView";
import Screen from "../common/Screen";
import SegmentedControl from "../common/SegmentedControl";

/**
 * The Screen of a run, with the tabs in `tabNames` followed by its chat. The chat replaces
 * `children` and `footer` while the route's `tab` parameter is "chat".
 */
export default function RunFrame({
  run,
  tabNames = ["overview"],
  selectedTab = tabNames[0],
  onTabSelect,
  footer,
  isScrollable = false,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isChatOpen = useRoute().params.tab === "chat";
  const chatTabOption = useChatTabOption("run", run.id);
  const options = [
    ...tabNames.map((name) => ({ value: name, label: t(`shopping.tabs.${name}`) })),
    chatTabOption,
  ];

  function handleTabChange(tab) {
    navigation.setParams({ tab });
    if (tab !== "chat") {
      onTabSelect?.(tab);
    }
  }

  return (
    <Screen
      {...screenProps}
      section="home"
      title={run.chainName}
      isScrollable={isScrollable && !isChatOpen}
      toolbar={
        <SegmentedControl
          options={options}
          value={isChatOpen ? "chat" : selectedTab}
          onChange={handleTabChange}
        />
      }
      footer={!isChatOpen && footer}
    >
      {isChatOpen ? <ThreadView threadType="run" threadId={run.id} /> : children}
    </Screen>
  );
}
