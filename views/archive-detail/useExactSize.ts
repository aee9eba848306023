import {useNotation} from '../../helpers/useNotation';

/** To the byte, since an entry's two sizes often differ only in the last digits. */
export const useExactSize = () => {
  const notation = useNotation();
  return (bytes: number) => `${notation.number(bytes)}\u00a0B`;
};
