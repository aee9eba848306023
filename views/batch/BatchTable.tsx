import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {SpecPicker} from '../../components/delivery/SpecPicker';
import {DropTarget} from '../../components/DropTarget';
import {JobProgress} from '../../components/JobProgress';
import {Notice} from '../../components/Notice';
import {StateView} from '../../components/StateView';
import {titles} from '../../components/titleMessages';
import {Toolbar, type Tool} from '../../components/Toolbar';
import {useFilePicker} from '../../components/useFilePicker';
import {GUTTER} from '../../helpers/theme';
import {useIncomingFiles} from '../../helpers/useIncomingFiles';
import {useIsInFront} from '../../helpers/useIsInFront';
import {useNotation} from '../../helpers/useNotation';
import {useTranslate} from '../../helpers/useTranslate';
import {failuresFirst} from '../../media/batch/batchRows';
import {reasonOf} from '../../media/failure';
import {useNavigator} from '../../services/context';
import type {ScreenParams} from '../../services/Navigator';
import {useStoreDispatch, useStored} from '../../store/hooks';
import {importFile} from '../../store/importFile';
import {selectSpec} from '../../store/specs';
import {showToast} from '../../store/toast';
import {BatchExport} from './BatchExport';
import {BatchLine} from './BatchLine';
import {BatchSummary} from './BatchSummary';
import {ColumnHeads} from './Columns';
import {messages} from './messages';
import {useBatchFiles} from './useBatchFiles';
import {useBatchRows} from './useBatchRows';

export const BatchTable = (params: ScreenParams['Batch']) => {
  const t = useTranslate();
  const {number} = useNotation();
  const navigator = useNavigator();
  const dispatch = useStoreDispatch();
  const [specId, setSpecId] = useState<string>();
  const [isExporting, setExporting] = useState(false);
  const spec = useStored(state => selectSpec(state, specId));
  const {files, add, clear} = useBatchFiles(params);
  const {rows, ...job} = useBatchRows(files, spec);
  const picker = useFilePicker(add);
  useIncomingFiles(add, useIsInFront());

  const open = useCallback(
    (id: string) =>
      dispatch(importFile(files.find(file => file.id === id)!)).then(
        ({id: itemId}) =>
          spec
            ? navigator.push('SpecCheck', {itemId, specId: spec.id})
            : navigator.push('Detail', {itemId}),
        error => dispatch(showToast(reasonOf(error))),
      ),
    [dispatch, files, navigator, spec],
  );

  const listed = failuresFirst(rows);
  const isPartial = rows.length < files.length;
  const total = number(files.length);
  const doing = spec ? messages.checking : messages.reading;
  const addTool: Tool = {
    icon: 'plus',
    label: t(messages.add()),
    onPress: picker.pick,
  };
  const tools: Tool[] = [
    addTool,
    {icon: 'clear', label: t(messages.clear()), onPress: clear},
    {
      icon: 'export',
      label: t(titles.export()),
      disabled: job.isRunning || rows.length === 0,
      onPress: () => setExporting(true),
    },
  ];

  return (
    <>
      <FlatList
        data={listed}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={look.list}
        ListHeaderComponent={
          <>
            <View style={look.picker}>
              <SpecPicker specId={spec?.id} onChange={setSpecId} />
            </View>
            {rows.length > 0 && <BatchSummary rows={rows} />}
            {rows.length > 0 && <ColumnHeads hasResults={spec !== undefined} />}
          </>
        }
        ListEmptyComponent={
          files.length > 0 ? null : (
            <StateView
              icon="table"
              title={t(messages.emptyTitle())}
              text={t(messages.emptyText())}>
              <Button kind="primary" {...addTool} />
            </StateView>
          )
        }
        renderItem={({item, index}) => (
          <BatchLine row={item} isStriped={index % 2 === 0} onPress={open} />
        )}
      />
      {isPartial && job.isRunning && (
        <JobProgress
          label={t(doing({done: number(rows.length + 1), total}))}
          progress={job.progress}
          onCancel={job.cancel}
        />
      )}
      {isPartial && !job.isRunning && (
        <Notice
          tone="caution"
          text={t(
            job.failure ?? messages.stopped({done: number(rows.length), total}),
          )}>
          <Button
            kind="plain"
            label={t(messages.resume())}
            onPress={job.resume}
          />
        </Notice>
      )}
      {files.length > 0 && <Toolbar tools={tools} />}
      {isExporting && (
        <BatchExport
          rows={listed}
          total={files.length}
          onClose={() => setExporting(false)}
        />
      )}
      {picker.dialog}
      <DropTarget />
    </>
  );
};

const look = StyleSheet.create({
  list: {flexGrow: 1},
  picker: {maxWidth: 440, padding: GUTTER, paddingBottom: 0},
});
