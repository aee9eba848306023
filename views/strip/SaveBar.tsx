import {useFormik} from 'formik';
import {useState} from 'react';
import {View} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {TextEntry} from '../../components/forms/TextEntry';
import {Notice} from '../../components/Notice';
import {SaveDialog} from '../../components/SaveDialog';
import {GUTTER, themedLook} from '../../helpers/theme';
import {useJob} from '../../helpers/useJob';
import {useTranslate} from '../../helpers/useTranslate';
import {withOpenFile} from '../../media/core/Core';
import {fileTypeOf} from '../../media/image/fileTypes';
import type {JobOptions} from '../../media/job';
import {useServices} from '../../services/context';
import type {Services} from '../../services/Services';
import type {OutgoingFile} from '../../services/Sharing';
import {copyNames} from './copyNames';
import {messages} from './messages';
import type {CleanCopy} from './useCleanCopies';

const MAX_NAME_CHARACTERS = 48;
const SCHEMA = object({name: string().trim().required()});

const formatOf = ({after}: CleanCopy) => after.image.format;

/** These stay in the cache, since a receiving app may read them much later. */
const namedCopies = async (
  {core, appFiles}: Services,
  copies: CleanCopy[],
  names: string[],
  {signal}: JobOptions,
) => {
  const files: OutgoingFile[] = [];
  for (const [index, copy] of copies.entries()) {
    const uri = await appFiles.reserve('cache', names[index]);
    await withOpenFile(core.open(copy.uri), source =>
      core.write(uri, [{offset: 0, length: copy.after.sizeBytes}], {
        source,
        signal,
      }),
    );
    files.push({uri, mimeType: fileTypeOf(formatOf(copy)).mimeType});
  }
  return files;
};

export const SaveBar = ({copies}: {copies: CleanCopy[]}) => {
  const t = useTranslate();
  const look = useLook();
  const services = useServices();
  const job = useJob();
  const [files, setFiles] = useState<OutgoingFile[]>();
  const namesFor = (name: string) => copyNames(name, copies.map(formatOf));
  const form = useFormik({
    // Not the original's name, in which cameras put the date.
    initialValues: {name: t(messages.neutralName())},
    validationSchema: SCHEMA,
    onSubmit: async ({name}) =>
      setFiles(
        await job.start(options =>
          namedCopies(services, copies, namesFor(name), options),
        ),
      ),
  });
  const names = namesFor(form.values.name);

  return (
    <View style={look.bar}>
      {job.failure !== undefined && (
        <Notice tone="fail" text={t(job.failure)} />
      )}
      <View style={look.row}>
        <View style={look.name}>
          <TextEntry
            label={t(messages.name({count: copies.length}))}
            value={form.values.name}
            maxLength={MAX_NAME_CHARACTERS}
            error={form.errors.name && t(messages.nameMissing())}
            selectTextOnFocus
            enterKeyHint="done"
            onChangeText={form.handleChange('name')}
            onSubmitEditing={() => form.handleSubmit()}
          />
        </View>
        <Button
          kind="primary"
          label={t(messages.save())}
          disabled={job.isRunning}
          onPress={() => form.handleSubmit()}
          style={look.button}
        />
      </View>
      {files && (
        <SaveDialog
          title={t(
            messages.saveTitle({
              count: names.length,
              first: names[0],
              last: names.at(-1)!,
            }),
          )}
          files={files}
          onClose={() => setFiles(undefined)}
        />
      )}
    </View>
  );
};

const useLook = themedLook(colors => ({
  bar: {borderTopWidth: 1, borderColor: colors.rule},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  name: {flexGrow: 100, flexBasis: 150},
  button: {flexGrow: 1},
}));
