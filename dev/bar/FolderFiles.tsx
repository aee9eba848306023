import {useEffect, useState} from 'react';
import type {Server} from '../browser/server';
import type {OfferedFile} from '../protocol';

interface Props {
  server: Server;
  onChoose(uri: string): void;
}

/** The files of `npm run dev -- FOLDER`, which open in place. */
export const FolderFiles = ({server, onChoose}: Props) => {
  const [files, setFiles] = useState<OfferedFile[]>([]);
  useEffect(() => {
    server.call('offeredFiles').then(setFiles);
  }, [server]);
  return (
    <select
      className="folder"
      aria-label="Your folder"
      value=""
      onChange={({target}) => onChoose(target.value)}>
      <option value="">Your folder ({files.length})</option>
      {files.map(({uri, label}) => (
        <option key={uri} value={uri}>
          {label}
        </option>
      ))}
    </select>
  );
};
