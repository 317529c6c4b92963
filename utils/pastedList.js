import { parsePastedLine } from "./pastedLine";
import { countCharacters } from "./text";
import { MAX_ITEM_TEXT_LENGTH, MAX_PASTED_ITEMS } from "../config/limits";

export const LINE_BREAK = /\r*\n|[\r\v\f\u0085\u2028\u2029]/;
const HEADING_TEXT = /[:：]$|^ingrediente?s$|^(for the|para (el|la|los|las)) [^\d:,]+$/i;
const SERVING_COUNT =
  /^((serves|yields?|rinde) \d[\d -]*(people|personas)?|\d+ (servings?|porciones))$/i;
const MIN_MARKED_LINES = 3;
const MIN_WRAPPED_LINE_LENGTH = 65;
const MIN_NOTE_WORDS = 5;
const MIN_NESTED_NOTE_WORDS = 12;

// One extra space is a typing error, not nesting.
function isNestedUnder(line, parentLine) {
  return line.indentation > parentLine.indentation + 1;
}

/** Returns the non-empty lines, each joined with the lines onto which its author wrapped it. */
function joinWrappedLines(lines, isMarkedList) {
  const blocks = [];
  lines.forEach((line, lineIndex) => {
    if (!line.text) {
      return;
    }
    const block = blocks.at(-1);
    const previousText = lines[lineIndex - 1]?.text;
    const canContinue = previousText && !line.hasMarker && !line.hasHeadingMarkup;
    const isContinuation =
      canContinue &&
      !HEADING_TEXT.test(block.text) &&
      (block.hasMarker
        ? isNestedUnder(line, block)
        : isMarkedList && previousText.length >= MIN_WRAPPED_LINE_LENGTH);
    if (isContinuation) {
      block.text += ` ${line.text}`;
    } else {
      blocks.push({ ...line, lineIndex, startsParagraph: !previousText });
    }
  });
  return blocks;
}

/** In a marked list, an author's note is a sentence that is unmarked or nested under an item. */
function isAuthorNote(block, firstBlock) {
  const { text, hasMarker } = block;
  const wordCount = /^[\p{L}(]/u.test(text) ? text.split(" ").length : 0;
  return hasMarker
    ? isNestedUnder(block, firstBlock) && wordCount >= MIN_NESTED_NOTE_WORDS
    : wordCount >= MIN_NOTE_WORDS;
}

function isParentOfSublist(block, nextBlock) {
  const isNextNested = nextBlock?.hasMarker && isNestedUnder(nextBlock, block);
  return Boolean(isNextNested) && block.hasMarker && !/\p{N}/u.test(block.text);
}

/**
 * Returns the unmarked lines that open a paragraph of marked ones. The first line of a paste does
 * not count on its own, because a text selection often omits the first bullet.
 */
function findSectionTitles(blocks) {
  const titles = blocks.filter(
    (block, index) =>
      block.startsParagraph &&
      !block.hasMarker &&
      blocks[index + 1]?.hasMarker &&
      !blocks[index + 1].startsParagraph,
  );
  return new Set(titles.length === 1 && titles[0] === blocks[0] ? [] : titles);
}

/**
 * Splits pasted text into at most MAX_PASTED_ITEMS items; `overflowText` holds the other lines as
 * they were pasted. `isHeading` marks a line that is not a product: a title or an author's note.
 *
 * @returns {{items: {text: string, isHeading: boolean, exceedsMaxLength: boolean}[], overflowText: string}}
 */
export function parsePastedList(text) {
  const rawLines = text.split(LINE_BREAK);
  const lines = rawLines.map(parsePastedLine);
  const isMarkedList =
    lines.filter((line) => line.text && line.hasMarker).length >= MIN_MARKED_LINES;
  const blocks = joinWrappedLines(lines, isMarkedList);
  const sectionTitles = findSectionTitles(blocks);

  const items = blocks.slice(0, MAX_PASTED_ITEMS).map((block, index) => ({
    text: block.text,
    isHeading:
      block.hasHeadingMarkup ||
      HEADING_TEXT.test(block.text) ||
      SERVING_COUNT.test(block.text) ||
      isParentOfSublist(block, blocks[index + 1]) ||
      (isMarkedList && (sectionTitles.has(block) || isAuthorNote(block, blocks[0]))),
    exceedsMaxLength: countCharacters(block.text) > MAX_ITEM_TEXT_LENGTH,
  }));
  const overflowIndex = blocks[MAX_PASTED_ITEMS]?.lineIndex ?? rawLines.length;
  return { items, overflowText: rawLines.slice(overflowIndex).join("\n").trimEnd() };
}
