import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { i18n } from '@/i18n';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { SearchField } from '../SearchField';
import { SkeletonList } from '../SkeletonList';
import { TextField } from '../TextField';
import { ToastProvider, useToast } from '../Toast';

const renderComponent = (element) =>
  render(
    <I18nextProvider i18n={i18n}>
      <ToastProvider>{element}</ToastProvider>
    </I18nextProvider>,
  );

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('Button', () => {
  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    await fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ButtonRow', () => {
  it.each([
    [1, 'row'],
    [1.35, undefined],
  ])('at font scale %d has flexDirection %s', async (fontScale, flexDirection) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });

    await renderComponent(
      <ButtonRow>
        <Button label="Save" onPress={jest.fn()} />
      </ButtonRow>,
    );

    expect(screen.getByRole('button').parent).toHaveStyle({ flexDirection });
  });
});

describe('TextField', () => {
  it('speaks its error', async () => {
    await renderComponent(<TextField label="Email" error="Enter your email." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your email.');
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    await renderComponent(
      <SearchField placeholder="Search" value="86" onChangeText={onChangeText} />,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('SkeletonList', () => {
  it('appears only after 180 ms', async () => {
    await renderComponent(<SkeletonList />);

    await advanceTime(179);
    expect(screen.queryByRole('progressbar')).toBeNull();

    await advanceTime(1);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('useToast', () => {
  function ToastTrigger(options) {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast(options)} />;
  }

  async function showToast(options) {
    await renderComponent(<ToastTrigger {...options} />);
    await fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  }

  it.each([
    ['success', 4000],
    ['error', 8000],
  ])('keeps a toast of tone %s for %d ms', async (tone, durationMs) => {
    await showToast({ message: 'Message', tone });

    await advanceTime(durationMs - 1);
    expect(screen.getByRole('alert')).toHaveTextContent('Message');

    await advanceTime(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('runs the action and dismisses the toast', async () => {
    const onPress = jest.fn();
    await showToast({ message: 'No video', action: { label: 'View', onPress } });

    await fireEvent.press(screen.getByRole('button', { name: 'View' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('No video')).toBeNull();
  });
});
