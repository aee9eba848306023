import {parseArgs} from 'node:util';
import type {Comparison, ComparisonFacts} from '../../media/compare/Comparison';
import {COMPARISON_WRITERS} from '../../media/compare/comparisonWriters';
import {fieldDifferences} from '../../media/compare/fieldDifferences';
import {openComparison} from '../../media/compare/openComparison';
import {PLAIN} from '../../media/fields/notation';
import {uriOfPath} from '../../media/fileUri';
import {EXIT, UsageError, type Command} from '../Command';
import {FORMAT_OPTION, FORMAT_USAGE, formatOf} from '../formatOption';
import {wholeNumberOf} from '../numberedFrame';
import {inspectPath} from '../printEach';
import {print, showProgress} from '../terminal';

/** `parseArgs` would take the -2 of `--offset -2` for an option. */
const withOffsetJoined = (args: string[]) => {
  const at = args.indexOf('--offset');
  return at < 0 || at + 1 === args.length
    ? args
    : [...args.slice(0, at), `--offset=${args[at + 1]}`, ...args.slice(at + 2)];
};

const scoresOf = async (
  comparison: Comparison,
  {a, b}: ComparisonFacts,
  offsetFrames: number,
) => {
  if (a.color.unreadable || b.color.unreadable) {
    return undefined;
  }
  if (!a.timeline) {
    return (await comparison.pairAt(0, {withScore: true})).score;
  }
  const {psnr, ssim, comparedFrames, changes} = await comparison.scoreVideos({
    offsetFrames,
    holdsPairs: true,
    onProgress: fraction => showProgress(`${Math.round(100 * fraction)}%`),
  });
  return {psnr, ssim, comparedFrames, changes};
};

export const command: Command = {
  usage: `[--offset FRAMES] ${FORMAT_USAGE} A B`,
  summary:
    'Tells how two videos or two photos differ, in picture and in fields.',
  run: async (args, core) => {
    const {values, positionals} = parseArgs({
      args: withOffsetJoined(args),
      allowPositionals: true,
      options: {...FORMAT_OPTION, offset: {type: 'string', default: '0'}},
    });
    if (positionals.length !== 2) {
      throw new UsageError('Name two files.');
    }
    const write = COMPARISON_WRITERS[formatOf(values)];
    const offsetFrames = wholeNumberOf('--offset', values.offset);
    const [a, b] = await Promise.all(
      positionals.map(async path => ({
        uri: uriOfPath(path),
        report: await inspectPath(core, path),
      })),
    );
    const comparison = openComparison(core, a, b);
    try {
      const facts = await comparison.facts();
      await print(
        write({
          a: a.report.item,
          b: b.report.item,
          ...(await scoresOf(comparison, facts, offsetFrames)),
          notes: [facts.scalingNotice ?? [], facts.cautions].flat(),
          differences: fieldDifferences({a: a.report, b: b.report}, PLAIN),
        }),
      );
      return EXIT.fine;
    } finally {
      await comparison.close();
    }
  },
};
