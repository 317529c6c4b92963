import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  aspectRatio,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  resizable,
  tint,
} from "@expo/ui/swift-ui/modifiers";

/**
 * The Lock Screen and Dynamic Island layouts. Babel turns this function into a string that the
 * widget extension evaluates, so it cannot use module scope, or syntax that needs a Babel helper.
 */
export default function RunActivity(props, environment) {
  "widget";

  const BACKGROUND_COLOR = "#121614";
  const TEXT_COLOR = "#FFFFFF";
  const SECONDARY_TEXT_COLOR = "#A9B4AD";
  const ACCENT_COLOR = "#FFB23E";
  const HOUR_MS = 3600000;

  function renderLine(text, size, weight, color) {
    const modifiers = [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
    return text ? <Text modifiers={modifiers}>{text}</Text> : null;
  }

  function renderBuddy(size) {
    if (!props.buddyUri) {
      return <Image systemName="bag.fill" size={size * 0.7} color={ACCENT_COLOR} />;
    }
    const modifiers = [
      resizable(),
      aspectRatio({ contentMode: "fill" }),
      frame({ width: size, height: size }),
      clipShape("circle"),
    ];
    return <Image uiImage={props.buddyUri} modifiers={modifiers} />;
  }

  function renderCountdown(size) {
    const hasHours = props.countdownEndMs - props.countdownStartMs >= HOUR_MS;
    return (
      <Text
        timerInterval={{
          lower: new Date(props.countdownStartMs),
          upper: new Date(props.countdownEndMs),
        }}
        modifiers={[
          font({ size, weight: "semibold" }),
          monospacedDigit(),
          foregroundStyle(ACCENT_COLOR),
          multilineTextAlignment("trailing"),
          // A timer takes all of the available width unless it has a frame.
          frame({ width: size * (hasHours ? 4 : 3.2), alignment: "trailing" }),
        ]}
      />
    );
  }

  // The activity becomes stale when the countdown ends.
  function renderStatus(size) {
    if (props.countdownEndMs && !environment.isStale) {
      return renderCountdown(size);
    }
    if (props.countText) {
      return renderLine(props.countText, size, "semibold", ACCENT_COLOR);
    }
    return <Image systemName="cart" size={size} color={ACCENT_COLOR} />;
  }

  const titles = (
    <VStack alignment="leading" spacing={1}>
      {renderLine(props.caption, 13, "regular", SECONDARY_TEXT_COLOR)}
      {renderLine(props.headline, 20, "semibold", TEXT_COLOR)}
    </VStack>
  );

  const details = (
    <VStack alignment="leading" spacing={6}>
      <ProgressView value={props.progress} modifiers={[tint(ACCENT_COLOR)]} />
      {renderLine(props.cartText, 13, "regular", SECONDARY_TEXT_COLOR)}
      {renderLine(props.newItemsText, 13, "medium", ACCENT_COLOR)}
    </VStack>
  );

  return {
    banner: (
      <VStack
        spacing={10}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(BACKGROUND_COLOR)]}
      >
        <HStack spacing={10}>
          {renderBuddy(46)}
          {titles}
          <Spacer />
          {renderStatus(20)}
        </HStack>
        {details}
      </VStack>
    ),
    compactLeading: renderBuddy(24),
    compactTrailing: (
      <HStack spacing={4}>
        {props.newItemsText ? (
          <Image systemName="plus.circle.fill" size={14} color={ACCENT_COLOR} />
        ) : null}
        {renderStatus(14)}
      </HStack>
    ),
    minimal: renderBuddy(24),
    expandedLeading: renderBuddy(44),
    expandedCenter: (
      <HStack>
        {titles}
        <Spacer />
      </HStack>
    ),
    expandedTrailing: renderStatus(18),
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8, top: 4 })]}>{details}</VStack>,
  };
}
