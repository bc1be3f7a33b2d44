// Tabs for an area's floor and walls. A new, blank area shows common room names instead.
import {FilterChips} from '~components/Common';
import {blankAreaNamed, ROOM_NAMES} from '~config/sketchFields';
import {faceOf, facesOf} from '~core/geometry';
import {pictureOn} from '~core/geometry/editor';

export const FaceTabs = ({draft, moves, offersNames}) => {
  const shown = faceOf(draft, draft.faceId);
  // A wall that only carries a door is reached from the plan, and has a tab while it is open.
  const drawn = facesOf(draft).filter(face => face.isTiled || face.grossM2 > 0);
  const faces = drawn.some(face => face.id === shown.id)
    ? drawn
    : [...drawn, shown];
  if (faces.length > 1) {
    return (
      <FilterChips
        label="Drawing"
        options={faces.map(face => ({value: face.id, label: face.name}))}
        value={shown.id}
        onChange={moves.showFace}
      />
    );
  }
  return faces[0].corners.length ||
    pictureOn(faces[0]) ||
    !offersNames ? null : (
    <FilterChips
      label="Room"
      options={ROOM_NAMES}
      value={draft.name}
      onChange={name => moves.describeArea(blankAreaNamed(name))}
    />
  );
};
