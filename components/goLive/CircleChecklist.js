import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectCircles, selectMemberIdsByCircleId } from "../../state/circles/selectors";
import { toggleElement } from "../../utils/arrays";
import AvatarStack from "../common/AvatarStack";
import Card from "../common/Card";
import CheckMark from "../common/CheckMark";
import ListRow from "../common/ListRow";

export default function CircleChecklist({ circleIds, onChange }) {
  const { t } = useTranslation();
  const circles = useSelector(selectCircles);
  const memberIdsByCircleId = useSelector(selectMemberIdsByCircleId);

  function renderCircle({ id, name }) {
    const isChecked = circleIds.includes(id);
    const memberIds = memberIdsByCircleId[id] ?? [];
    const subtitle = t("goLive.memberCount", { count: memberIds.length });
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${name}, ${subtitle}`}
        leading={<AvatarStack userIds={memberIds} />}
        title={name}
        subtitle={subtitle}
        trailing={<CheckMark checked={isChecked} />}
        onPress={() => onChange(toggleElement(circleIds, id))}
      />
    );
  }

  return <Card hasRows>{circles.map(renderCircle)}</Card>;
}
