import { useNavigation } from "@react-navigation/native";

import CircleChecklist from "./CircleChecklist";
import EtaField from "./EtaField";
import RunFormFooter from "./RunFormFooter";
import ScheduleFields from "./ScheduleFields";
import useRunDraft from "../../hooks/useRunDraft";
import useTranslation from "../../hooks/useTranslation";
import Banner from "../common/Banner";
import Screen from "../common/Screen";
import SectionHeading from "../common/SectionHeading";
import SegmentedControl from "../common/SegmentedControl";
import StorePicker from "../stores/StorePicker";

export default function RunForm({ screenProps, editedRun, storeName, onSaved }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { draft, errorCode, otherActiveRun, updateDraft, chooseStore, submitDraft } = useRunDraft({
    editedRun,
    storeName,
    onSaved,
  });

  return (
    <Screen
      {...screenProps}
      title={draft.isScheduled && !editedRun ? t("goLive.schedule.tab") : screenProps.title}
      footer={
        <RunFormFooter
          draft={draft}
          isEditing={Boolean(editedRun)}
          errorCode={errorCode}
          onSubmit={submitDraft}
        />
      }
    >
      <SectionHeading title={t("goLive.where")} />
      <StorePicker value={draft.storeChoice} initialQuery={storeName} onChange={chooseStore} />

      <SectionHeading title={t("goLive.when")} />
      {!editedRun && (
        <SegmentedControl
          options={[
            { value: false, label: t("goLive.now") },
            { value: true, label: t("goLive.schedule.tab") },
          ]}
          value={draft.isScheduled}
          onChange={(isScheduled) => updateDraft({ isScheduled })}
        />
      )}
      {!editedRun && otherActiveRun && (
        <Banner
          emoji=":shopping-cart:"
          message={t("goLive.activeRun.message", { name: otherActiveRun.chainName })}
          actionLabel={t("goLive.activeRun.action")}
          onAction={() => navigation.popTo("Run", { runId: otherActiveRun.id })}
        />
      )}
      {draft.isScheduled && (
        <ScheduleFields
          time={draft.scheduledTime}
          onChange={(scheduledTime) => updateDraft({ scheduledTime })}
        />
      )}
      <EtaField
        eta={draft.eta}
        isInvalid={errorCode === "etaInvalid"}
        onChange={(eta) => updateDraft({ eta })}
      />

      <SectionHeading title={t("goLive.who")} />
      <CircleChecklist
        circleIds={draft.circleIds}
        onChange={(circleIds) => updateDraft({ circleIds })}
      />
    </Screen>
  );
}
