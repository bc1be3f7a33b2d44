// One face with its tiles, as six paths however many tiles there are.
import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '~components/Common';
import {fitFace} from './fitFace';

export const CUT_OPACITY = 0.6;

const ringsOf = (cuts, kind) =>
  cuts.filter(cut => cut.kind === kind).flatMap(cut => cut.rings);

export const TileDrawing = memo(({face, drawing, width, height, scale}) => {
  const palette = usePalette();
  const path = fitFace(face, {width, height}, scale);
  const region = path.rings(drawing.region);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={path.rings([face.points])}
        fill="none"
        stroke={palette.outline}
        strokeDasharray="3 4"
      />
      <Path d={region} fill={palette.infoTint} />
      <Path
        d={path.rings(ringsOf(drawing.cuts, 'cut'))}
        fill={palette.accent}
        fillOpacity={CUT_OPACITY}
      />
      <Path
        d={path.lines(drawing.joints)}
        fill="none"
        stroke={palette.text}
        strokeOpacity={0.55}
        strokeWidth={drawing.joints.length > 400 ? 0.5 : 0.9}
      />
      <Path
        d={region}
        fill="none"
        stroke={palette.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {/* A sliver may be thinner than a pixel, so it is drawn last and with a thick edge. */}
      <Path
        d={path.rings(ringsOf(drawing.cuts, 'sliver'))}
        fill={palette.error}
        stroke={palette.error}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
