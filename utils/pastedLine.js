const INVISIBLE_CHARACTERS = /(?!\t)[\p{Cc}\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffc]/gu;
const MARKDOWN_HEADING = /^#{1,6}\s+/;
// "1." is numbering only when no digit follows it, so "1.5 lb" keeps its quantity.
const NUMBERING = /^(\d{1,3}(\.-|\.(?!\d)|\))|[a-z]\))\s*/i;
const BULLETS =
  /^(([-–—−+•‣⁃∙·◦○●▪▫■□▢◻◽⬜►▸➢➤→☐☑☒✓✔✅\uf0b7]\ufe0f?|>(?=\s)|\*(?=\s|[^*]*$)|\[[ x]?\](?!\())\s*)+/i;
const MARKDOWN_IMAGE = /!\[[^[\]]*\]\([^()]*\)/g;
const MARKDOWN_LINK = /\[([^[\]]+)\]\([^()\s]*\)/g;
const ASTERISK_EMPHASIS = /(^|[\s(])\*{1,3}([^\s*][^*]*)\*{1,3}/g;
const UNDERSCORE_EMPHASIS = /(^|[\s(])_{1,2}([^\s_][^_]*)_{1,2}/g;
const FOOTNOTE_MARK = /^\\\*|\*{1,3}$/g;
const BOLD_LINE = /^(\*\*[^*]+\*\*|__[^_]+__)$/;
const CONTENT = /[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

function removeMarkdown(text) {
  return text
    .replace(MARKDOWN_IMAGE, "")
    .replace(MARKDOWN_LINK, "$1")
    .replace(ASTERISK_EMPHASIS, "$1$2")
    .replace(UNDERSCORE_EMPHASIS, "$1$2")
    .replace(FOOTNOTE_MARK, "");
}

/** Separates one pasted line from its markup. `text` is empty without a letter, digit or emoji. */
export function parsePastedLine(rawLine) {
  const visibleLine = rawLine.normalize("NFC").replace(INVISIBLE_CHARACTERS, "");
  const line = visibleLine.replace(/\s+/g, " ").trim();
  const content = line.replace(NUMBERING, "").replace(BULLETS, "");
  const text = removeMarkdown(content.replace(MARKDOWN_HEADING, "")).trim();
  return {
    text: CONTENT.test(text) ? text : "",
    indentation: visibleLine.replaceAll("\t", "    ").search(/\S/),
    hasMarker: content !== line,
    hasHeadingMarkup: MARKDOWN_HEADING.test(line) || BOLD_LINE.test(line),
  };
}
