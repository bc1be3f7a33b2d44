// The chosen tile drawn on a zone, with its counts and the way into the full set-out.
// `onChange` is given the whole tiling. Nothing shows until the tile has a size.
import Move from 'lucide-react-native/icons/move';
import {useEffect, useRef, useState} from 'react';
import {ActionButton, Card, Row, Tappable} from '~components/Common';
import {hasSetOut, tilingSummary} from '~core/tiling';
import {useCheckedTiling, useTileCounts} from '~hooks/pricing/useSetOut';
import {dismissToastAbout} from '~utils/notify';
import {AvoidSliversButton} from './AvoidSliversButton';
import {FaceThumbnails} from './FaceThumbnails';
import {SetOutEditor} from './SetOutEditor';
import {TileCounts} from './TileCounts';

const Preview = ({zone, tiling, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const counts = useTileCounts(zone.faces, tiling);
  // Undo may be tapped after the pattern has changed, so it restores only the set-out, onto
  // the latest tiling.
  const latest = useRef(null);
  latest.current = setOut => onChange({...tiling, setOut});
  const restore = setOut => latest.current(setOut);
  const open = () => setIsOpen(true);
  return (
    <Card>
      {!counts.estimated && (
        // Set out, below, is the same action as a button. So this reads as a picture.
        <Tappable
          role="img"
          tabIndex={-1}
          label={`Drawing of the tiles: ${tilingSummary(tiling)}`}
          onPress={open}>
          <FaceThumbnails faces={zone.faces} tiling={tiling} />
        </Tappable>
      )}
      <TileCounts counts={counts} tiling={tiling} />
      {!counts.estimated && (
        <Row wrap gap="sm">
          {counts.slivers > 0 && (
            <AvoidSliversButton
              compact
              faces={zone.faces}
              tiling={tiling}
              onChange={onChange}
              onUndo={restore}
            />
          )}
          <ActionButton
            kind="second"
            compact
            grow
            icon={Move}
            label="Set out"
            onPress={open}
          />
        </Row>
      )}
      {isOpen && (
        <SetOutEditor
          zone={zone}
          tiling={tiling}
          onChange={onChange}
          onUndo={restore}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
};

export const SetOutPreview = ({zone, tiling, onChange}) => {
  const checked = useCheckedTiling(tiling);
  // Dismiss the set-out's Undo toast on unmount, since it would no longer work.
  useEffect(() => () => dismissToastAbout('setOut'), []);
  return checked && hasSetOut(checked) && zone.faces.length > 0 ? (
    <Preview zone={zone} tiling={checked} onChange={onChange} />
  ) : null;
};
