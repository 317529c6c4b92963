import { useRef, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { selectCircles } from "../state/circles/selectors";
import { createRun, updateRun } from "../state/runs/mutations";
import { selectOwnActiveRun } from "../state/runs/selectors";
import { runChoicesSubmitted } from "../state/stores/recentChoices";
import { selectRecentCircleIds, selectStoreById } from "../state/stores/selectors";
import {
  buildEta,
  buildRunFields,
  DEFAULT_ETA_MINUTES,
  estimateEtaMinutes,
  findRunDraftError,
  getDefaultScheduledTime,
} from "../utils/runDraft";
import { buildNameChoice } from "../utils/storeChoices";

/** Holds the RunDraft of a new run, or of the scheduled `editedRun`. */
export default function useRunDraft({ editedRun, storeName, onSaved }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const circles = useSelector(selectCircles);
  const recentCircleIds = useSelector(selectRecentCircleIds);
  const editedStore = useSelector((state) => selectStoreById(state, editedRun?.storeId));
  const ownActiveRun = useSelector(selectOwnActiveRun);
  const [runId] = useState(() => editedRun?.id ?? system.createId());
  const otherActiveRun = ownActiveRun?.id === runId ? undefined : ownActiveRun;
  const [values, setValues] = useState(editedRun ? buildEditedValues : buildNewValues);
  const [estimatedMinutes, setEstimatedMinutes] = useState(DEFAULT_ETA_MINUTES);
  const [errorCode, setErrorCode] = useState(null);
  const isSavedRef = useRef(false);

  function buildEditedValues() {
    return {
      storeChoice: { chainName: editedRun.chainName, store: editedStore ?? null },
      eta: buildEta(editedRun.etaMinutes),
      isScheduled: true,
      scheduledTime: Date.parse(editedRun.scheduledFor),
      circleIds: editedRun.circleIds,
    };
  }

  function buildNewValues() {
    return {
      storeChoice: storeName ? buildNameChoice(storeName) : null,
      eta: null,
      isScheduled: Boolean(otherActiveRun),
      scheduledTime: getDefaultScheduledTime(),
      circleIds: circles.length === 1 ? [circles[0].id] : recentCircleIds,
    };
  }

  const draft = {
    ...values,
    // The estimate applies until the user sets the ETA.
    eta: values.eta ?? buildEta(estimatedMinutes),
    circleIds: values.circleIds.filter((id) => circles.some((circle) => circle.id === id)),
  };

  function updateDraft(changes) {
    setValues((previousValues) => ({ ...previousValues, ...changes }));
    setErrorCode(null);
  }

  function chooseStore(storeChoice, position) {
    updateDraft({ storeChoice });
    setEstimatedMinutes(estimateEtaMinutes(position, storeChoice?.store));
  }

  function submitDraft() {
    const draftError = findRunDraftError(draft, { hasActiveRun: Boolean(otherActiveRun) });
    setErrorCode(draftError);
    if (!draftError && !isSavedRef.current) {
      isSavedRef.current = true;
      const saveRun = editedRun ? updateRun : createRun;
      dispatch(runChoicesSubmitted({ storeChoice: draft.storeChoice, circleIds: draft.circleIds }));
      dispatch(saveRun({ id: runId, ...buildRunFields(draft) }));
      system.playSuccessHaptic();
      onSaved(runId);
    }
  }

  return { draft, errorCode, otherActiveRun, updateDraft, chooseStore, submitDraft };
}
