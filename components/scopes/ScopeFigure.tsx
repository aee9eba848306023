import {memo, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import type {Live} from '../../helpers/live';
import {COLORS} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {levelsOf, type CodeScale} from '../../media/color/levels';
import {friendlyColorName, MATRICES} from '../../media/hdr/colorCodes';
import type {Size} from '../../media/model/picture';
import {levelGraticule} from '../../media/scopes/graticules';
import type {ScopeKind, Scopes} from '../../media/scopes/Scopes';
import {useServices} from '../../services/context';
import type {PictureCanvas} from '../../services/Surfaces';
import {Text} from '../Text';
import {plotIn} from './graticule';
import {LevelGraticule} from './LevelGraticule';
import {levelText, shareText} from './levelText';
import {messages} from './messages';
import {useReadable} from './useReadable';
import type {Channels} from './useScopeChoices';
import {VectorGraticule} from './VectorGraticule';

const BACKDROP = [COLORS.dark.ground, COLORS.dark.stage];

interface Props {
  kind: ScopeKind;
  channels: Channels;
  /** Enlarges the middle of a vectorscope, graticule and all. */
  magnification: number;
  reading: Live<Scopes | undefined>;
}

const captionOf = ({kind, channels, magnification}: Props, scale: CodeScale) =>
  kind === 'vectorscope'
    ? messages.targets({
        magnification,
        matrix: friendlyColorName(MATRICES, scale.matrix),
      })
    : messages.levelAxis({
        channels: messages[channels](),
        unit: levelGraticule(scale).unit,
        range: scale.range,
        black: String(levelsOf(scale).black),
        white: String(levelsOf(scale).white),
      });

const Trace = ({kind, magnification, reading, size}: Props & {size: Size}) => {
  const {PictureSurface} = useServices().surfaces;
  const canvas = useRef<PictureCanvas>(null);
  useEffect(() => {
    const draw = () => canvas.current?.draw(reading.get()?.traces[kind]);
    draw();
    return reading.subscribe(draw);
  }, [reading, kind]);
  const {x, y, width, height} = plotIn(size, {kind, magnification});
  return (
    <PictureSurface
      ref={canvas}
      testID={kind}
      style={[look.trace, {left: x, top: y, width, height}]}
    />
  );
};

/** Takes the scale as single props, so that a new reading doesn't render it. */
const Instrument = memo((props: Props & Partial<CodeScale>) => {
  const t = useTranslate();
  const {Gradient} = useServices().surfaces;
  const [size, onLayout] = useLayoutSize();
  const {kind, channels} = props;
  const scale = props.bitDepth ? (props as CodeScale) : undefined;
  const marks = size && scale && {plot: plotIn(size, props), scale, channels};
  return (
    <Gradient colors={BACKDROP} style={look.fill}>
      <Text variant="caption" color="muted" style={look.caption}>
        {t(scale ? captionOf(props, scale) : messages[kind]())}
      </Text>
      <View style={look.plot} onLayout={onLayout}>
        {marks && (
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {kind === 'vectorscope' ? (
              <VectorGraticule {...marks} />
            ) : (
              <LevelGraticule {...marks} isUpright={kind === 'waveform'} />
            )}
          </Svg>
        )}
        {size && <Trace {...props} size={size} />}
      </View>
    </Gradient>
  );
});

/** One scope: its trace over its graticule, named by its text summary. */
export const ScopeFigure = (props: Props) => {
  const t = useTranslate();
  const notation = useNotation();
  const {scale, summary} = useReadable(props.reading) ?? {};
  const scope = messages[props.kind]();
  const label =
    summary &&
    messages.summary({
      scope,
      min: levelText(summary.minLuma, notation),
      max: levelText(summary.maxLuma, notation),
      average: levelText(summary.averageLuma, notation),
      clipped: shareText(summary.clippedPercent, notation),
    });
  return (
    <View
      accessible
      role="img"
      aria-label={t(label ?? scope)}
      style={look.fill}>
      <Instrument {...props} {...scale} />
    </View>
  );
};

const look = StyleSheet.create({
  fill: {flex: 1},
  caption: {paddingTop: 4, paddingHorizontal: 8},
  plot: {flex: 1, overflow: 'hidden'},
  trace: {position: 'absolute'},
});
