import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useColors} from '../../helpers/theme';
import {useTranslate} from '../../helpers/useTranslate';
import type {NumberedLine} from '../../media/documents/textLines';
import {useServices} from '../../services/context';
import {messages} from './messages';
import {textPage} from './textPage';

export const LinesView = ({lines}: {lines: NumberedLine[]}) => {
  const t = useTranslate();
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const {WebSurface} = useServices().surfaces;
  const html = useMemo(
    () => textPage(lines, colors, fontScale),
    [lines, colors, fontScale],
  );
  return (
    <WebSurface html={html} label={t(messages.contents())} style={look.fill} />
  );
};

const look = StyleSheet.create({fill: {flex: 1}});
