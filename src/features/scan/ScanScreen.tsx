import { useKeepAwake } from 'expo-keep-awake';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMAND_TYPES } from '@/core/commandTypes';
import type { ScanRefusal } from '@/features/commands/actions';
import { COMMAND_TYPE_ICONS } from '@/features/commands/commandTypeIcons';
import { MAX_OUTBOX_SCAN_COUNT } from '@/features/commands/commandThunks';
import { NoticeCard } from '@/features/commands/NoticeCard';
import { hasFailed, selectOpenScan } from '@/features/commands/selectors';
import { StatusBanner } from '@/features/commands/StatusBanner';
import { useStopRecording } from '@/features/commands/useStopRecording';
import type { Barcode } from '@/features/scanner/barcode';
import { Scanner } from '@/features/scanner/Scanner';
import { TypedCodeSheet } from '@/features/scanner/TypedCodeSheet';
import { commandTypeSelected, selectCommandType } from '@/features/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useIsNarrowWindow } from '@/ui/accessibility';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { ChoiceSheet } from '@/ui/ChoiceSheet';
import { useToast } from '@/ui/Toast';
import { cameraColors } from '@/ui/tokens';

import { CommandTypeButton } from './CommandTypeButton';
import { OfferCard } from './OfferCard';
import { ParcelCounter } from './ParcelCounter';
import { ScanResultPanel } from './ScanResultPanel';
import { enterCode, readBarcode, setReadingPaused } from './scanThunks';
import { useCurrentScan } from './useCurrentScan';
import { useReadingPauses } from './useReadingPauses';

type SheetName = 'typedCode' | 'commandType';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['scan', 'domain', 'errors']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const stopRecording = useStopRecording();
  const commandType = useAppSelector(selectCommandType);
  const hasOpenScan = useAppSelector((state) => selectOpenScan(state) !== null);
  const scan = useCurrentScan();
  const isNarrow = useIsNarrowWindow();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useReadingPauses();

  function showSheet(name: SheetName | null): void {
    dispatch(setReadingPaused(name !== null));
    setSheetName(name);
  }

  function getRefusalMessage(refusal: ScanRefusal): string {
    if (refusal === 'outbox_full') return t('outboxFull', { limit: MAX_OUTBOX_SCAN_COUNT });
    if (refusal === 'not_paired') return t('errors:not_paired');
    return t(`domain:codeRejections.${refusal}`);
  }

  function showRefusal(refusal: ScanRefusal | null): void {
    if (refusal) showToast({ message: getRefusalMessage(refusal), tone: 'error' });
  }

  function submitTypedCode(text: string): string | null {
    const refusal = dispatch(enterCode(text, commandType));
    return refusal && getRefusalMessage(refusal);
  }

  const handleBarcode = (barcode: Barcode): void => showRefusal(dispatch(readBarcode(barcode)));
  const isDuplicate = scan?.event?.isDuplicate && !hasFailed(scan);
  const typeCodeProps = {
    label: t('typeCode'),
    icon: isNarrow ? undefined : Keyboard,
    onPress: () => showSheet('typedCode'),
  };
  const stopProps = {
    label: t('domain:stopRecording'),
    icon: isNarrow ? undefined : CircleStop,
    onPress: stopRecording,
  };
  const result = (
    <>
      <NoticeCard displayedScanId={scan?.id} />
      {scan && (
        <ScanResultPanel
          scan={scan}
          onScanAgain={() => showRefusal(dispatch(enterCode(scan.code, scan.commandType)))}
        />
      )}
    </>
  );

  return (
    <>
      <Scanner
        target="label"
        hasBack
        onBarcode={sheetName ? undefined : handleBarcode}
        onCameraReady={() => dispatch(setReadingPaused(sheetName !== null))}
        frameColor={isDuplicate ? cameraColors.duplicate : cameraColors.accent}
        header={
          <CommandTypeButton commandType={commandType} onPress={() => showSheet('commandType')} />
        }
        aboveFrame={
          <>
            <StatusBanner isOnCamera />
            <ParcelCounter commandType={commandType} />
          </>
        }
        footer={
          <ButtonRow>
            <Button {...typeCodeProps} variant="camera" />
            <Button {...stopProps} variant={hasOpenScan ? 'cameraPrimary' : 'camera'} />
          </ButtonRow>
        }
        fallback={{
          purpose: t('camera.labelPurpose'),
          title: t(`domain:commandTypes.${commandType}`),
          hasConnectionBanner: false,
          content: (
            <>
              <StatusBanner />
              <ParcelCounter commandType={commandType} />
              {result}
            </>
          ),
          actions: (
            <>
              <Button {...typeCodeProps} variant="secondary" />
              {hasOpenScan && <Button {...stopProps} variant="secondary" />}
            </>
          ),
        }}
      >
        <OfferCard onUse={(code) => showRefusal(dispatch(enterCode(code, commandType)))} />
        {result}
      </Scanner>
      <TypedCodeSheet
        isVisible={sheetName === 'typedCode'}
        title={t('typeCode')}
        label={t('typedCode.label')}
        hint={t('typedCode.hint')}
        submitLabel={t('typedCode.submit')}
        onSubmit={submitTypedCode}
        onClose={() => showSheet(null)}
      />
      <ChoiceSheet
        isVisible={sheetName === 'commandType'}
        title={t('commandTypeTitle')}
        choices={COMMAND_TYPES.map((value) => ({
          value,
          label: t(`domain:commandTypes.${value}`),
          icon: COMMAND_TYPE_ICONS[value],
        }))}
        value={commandType}
        onChange={(value) => dispatch(commandTypeSelected(value))}
        onClose={() => showSheet(null)}
      />
    </>
  );
}
