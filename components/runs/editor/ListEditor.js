import { useState } from "react";

import DraftList from "./DraftList";
import ItemEntryField from "./ItemEntryField";
import SaveToListButton from "./SaveToListButton";
import SendListButton from "./SendListButton";
import useAnnouncement from "../../../hooks/useAnnouncement";
import useCanAddItems from "../../../hooks/useCanAddItems";
import useListDraft from "../../../hooks/useListDraft";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { parsePastedList } from "../../../utils/pastedList";
import DiscardGuard from "../../common/DiscardGuard";
import PillButton from "../../common/PillButton";
import Screen from "../../common/Screen";
import PastePreview from "../../shoppingList/PastePreview";

/** Composes a list for `run`. The runner passes `requesterId` to enter a member's order. */
export default function ListEditor({ run, requesterId }) {
  const { t } = useTranslation();
  const { firstName: requesterName } = useUserName(requesterId);
  const listDraft = useListDraft(run.id, requesterId);
  const { text, setText, clearDraft } = listDraft;
  const acceptsItems = useCanAddItems(run);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  // One valid line left in the field is sent with the list. Anything else needs the preview first.
  const { items: typedLines } = parsePastedList(text);
  const needsPreview = typedLines.length > 1 || typedLines.some((line) => line.exceedsMaxLength);
  const typedItems = typedLines.map((line) => ({ text: line.text }));
  const itemCount = listDraft.items.length;

  useAnnouncement(itemCount > 0 && t("items.count", { count: itemCount }));

  function addTexts(texts, remainingText = "") {
    listDraft.addDrafts(texts);
    setText(remainingText);
  }

  function renderAction() {
    if (needsPreview) {
      return (
        <PillButton label={t("shopping.addItems.review")} onPress={() => setIsPreviewOpen(true)} />
      );
    }
    if (!acceptsItems) {
      return (
        <SaveToListButton
          run={run}
          draftItems={[...listDraft.drafts, ...typedItems]}
          onSaved={clearDraft}
        />
      );
    }
    return (
      <SendListButton
        run={run}
        requesterId={requesterId}
        draftItems={[...listDraft.items, ...typedItems]}
        onSent={clearDraft}
      />
    );
  }

  return (
    <Screen
      section="home"
      leadingButton="close"
      isScrollable={false}
      title={
        requesterId
          ? t("shopping.request.title", { name: requesterName })
          : t("shopping.member.listTitle")
      }
      subtitle={run.chainName}
      toolbar={
        <ItemEntryField
          text={text}
          autoFocus={listDraft.items.length === 0}
          showsHistory={!requesterId}
          addedItems={listDraft.items}
          onChangeText={setText}
          onAdd={(itemText) => addTexts([itemText])}
          onPreviewRequest={() => setIsPreviewOpen(true)}
        />
      }
      footer={renderAction()}
    >
      <DraftList listDraft={listDraft} showsOffers={acceptsItems} />
      {isPreviewOpen && (
        <PastePreview text={text} onConfirm={addTexts} onClose={() => setIsPreviewOpen(false)} />
      )}
      <DiscardGuard
        hasUnsavedText={listDraft.drafts.length + typedLines.length > 0}
        onDiscard={clearDraft}
      />
    </Screen>
  );
}
