import {useCallback, useState} from 'react';
import {createLive} from '../../helpers/live';
import {useNewest} from '../../helpers/useNewest';
import {useTranslate} from '../../helpers/useTranslate';
import type {PictureReader} from '../../media/picture/PictureReader';
import type {ScopeKind, Scopes} from '../../media/scopes/Scopes';
import {Notice} from '../Notice';
import {ScopePanel} from './ScopePanel';
import {useScopeChoices} from './useScopeChoices';

interface Props {
  reader: Pick<PictureReader, 'scopes' | 'color'>;
  /** Shows this scope, with no choice of another. */
  only?: ScopeKind;
}

/** The scopes of a picture that doesn't move. It fills its parent. */
export const PictureScopes = ({reader, only}: Props) => {
  const t = useTranslate();
  const choices = useScopeChoices(only);
  const [reading] = useState(() => createLive<Scopes | undefined>(undefined));
  const failure = useNewest(
    useCallback(
      () => reader.scopes(choices.options),
      [reader, choices.options],
    ),
    reading.set,
  );
  return failure === undefined ? (
    <ScopePanel choices={choices} reading={reading} color={reader.color} />
  ) : (
    <Notice tone="fail" text={t(failure)} />
  );
};
