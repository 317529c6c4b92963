import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import CartProgress from "./CartProgress";
import Checklist from "./Checklist";
import RunnerFooter from "./RunnerFooter";
import RunnerSubtitle from "./RunnerSubtitle";
import RunOptionsSheet from "./RunOptionsSheet";
import useKeepScreenAwake from "../../../hooks/useKeepScreenAwake";
import useTranslation from "../../../hooks/useTranslation";
import { groupingSelected, selectGrouping } from "../../../state/shopping/checklist";
import { isRunActive } from "../../../utils/runs";
import IconButton from "../../common/IconButton";
import RunFrame from "../RunFrame";

const GROUPINGS = ["person", "category"];

export default function RunnerView({ run }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const grouping = useSelector(selectGrouping);
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  useKeepScreenAwake(isRunActive(run));

  return (
    <RunFrame
      run={run}
      subtitle={<RunnerSubtitle run={run} />}
      headerContent={isRunActive(run) && <CartProgress runId={run.id} />}
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          color="onSolid"
          label={t("shopping.options.title")}
          onPress={() => setAreOptionsVisible(true)}
        />
      }
      tabNames={GROUPINGS}
      selectedTab={grouping}
      onTabSelect={(tab) => dispatch(groupingSelected(tab))}
      footer={<RunnerFooter run={run} />}
    >
      <Checklist key={grouping} run={run} grouping={grouping} />
      <RunOptionsSheet
        run={run}
        isVisible={areOptionsVisible}
        onClose={() => setAreOptionsVisible(false)}
      />
    </RunFrame>
  );
}
