import type {ValueLine} from '../../components/ValueRow';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {amountText} from '../../media/fields/units';
import type {Words} from '../../media/phrase';
import type {NeededKind, Surplus} from '../../media/strip/Findings';
import {removedFrom} from '../../media/strip/removed';
import type {StripResult} from '../../media/strip/stripPhoto';
import type {Contents} from '../../media/strip/survey';
import {tagCountOf, tagTablesOf} from '../image-detail/tagTables';
import {messages, neededNames, surplusNames, treatments} from './messages';

/** For these, how much there was can't be told. */
const UNSIZED: Surplus['kind'][] = ['hiddenPixels', 'profileDetails'];

export const removedCountOf = (result: StripResult) => {
  const {image, parts} = removedFrom(result);
  return tagCountOf(image) + parts.length;
};

/** What reading the original found, and what reading the copy found. */
export const useProofTables = (result: StripResult) => {
  const t = useTranslate();
  const notation = useNotation();
  const {before, after, treatment} = result;
  const removed = removedFrom(result);

  const partLine = ({kind, name = '', sizeBytes}: Surplus): ValueLine => ({
    label: t(surplusNames[kind]({name})),
    value: UNSIZED.includes(kind)
      ? t(messages.present())
      : amountText(sizeBytes, 'bytes', notation),
  });
  const neededLines = ({needed, image}: Contents, pixelsNote?: Words) => {
    const values: Partial<Record<NeededKind, string | number>> = {
      pixels: `${image.width} × ${image.height}`,
      profile: image.profile,
      colorTags: image.profileSource === 'tags' ? image.profile : undefined,
      animation: image.frameCount,
      pages: image.pageCount,
    };
    return needed.map((kind): ValueLine => ({
      label: t(neededNames[kind]()),
      value: String(values[kind] ?? t(messages.present())),
      note: kind === 'pixels' && pixelsNote ? t(pixelsNote) : undefined,
    }));
  };

  const left = tagTablesOf(after.image);
  const gainMapLines = left.flatMap(({data}) => data);
  const verdicts = [
    ...left,
    {title: messages.other(), data: after.surplus},
  ].map(({title, data}) => ({
    label: t(title),
    value: t(data.length > 0 ? messages.gainMapOnly() : messages.none()),
  }));
  return {
    before: [
      ...tagTablesOf(before.image).map(({title, data}) => ({
        title: t(title),
        data,
      })),
      {title: t(messages.other()), data: removed.parts.map(partLine)},
      {title: t(messages.needed()), data: neededLines(before)},
    ],
    after: [
      {title: t(messages.metadata()), data: verdicts},
      {
        title: t(messages.kept()),
        data: [...neededLines(after, treatments[treatment]()), ...gainMapLines],
      },
    ],
  };
};
