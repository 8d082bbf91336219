import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, ScrollView, Text, View } from 'react-native';

import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { Sheet } from '../../src/components/common/Sheet';
import { ChipField } from '../../src/components/forms/Fields';
import { SubmitButton } from '../../src/components/forms/SubmitButton';
import { useApiForm } from '../../src/components/forms/useApiForm';
import { AppProviders } from '../../src/navigation/AppProviders';
import { pressControl } from '../support/interactions';
import { createFakePhone, renderScreen } from '../support/renderScreen';

afterEach(() => jest.clearAllMocks());

describe('error boundary', () => {
  async function renderCrashingApp() {
    const app = { isBroken: true, onCrash: jest.fn() };
    function Content() {
      if (app.isBroken) throw new Error('isBroken=true');
      return <Text>First screen</Text>;
    }
    const { fakes } = await createFakePhone();
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
      <AppProviders dependencies={fakes} onCrash={app.onCrash}>
        <Content />
      </AppProviders>,
    );
    await screen.findByText('Something went wrong');
    errorLog.mockRestore();
    return app;
  }

  it('leads back to the first screen', async () => {
    const app = await renderCrashingApp();
    app.isBroken = false;

    await pressControl('Back to the start');

    expect(screen.getByText('First screen')).toBeOnTheScreen();
  });

  it('reports a crash in the first render, so that the splash screen can be hidden', async () => {
    const { onCrash } = await renderCrashingApp();

    expect(onCrash).toHaveBeenCalled();
  });
});

describe('sheet', () => {
  function SheetScreen() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <Screen title="Behind">
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} title="In front" onClose={() => setIsOpen(false)} />
      </Screen>
    );
  }

  async function openSheet() {
    await renderScreen(SheetScreen);
    await pressControl('Open');
    return screen.findByText('In front');
  }

  it('hides the screen behind it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByText('Behind')).toBeNull();
  });

  it("closes on VoiceOver's escape gesture", async () => {
    fireEvent(await openSheet(), 'accessibilityEscape');

    expect(screen.queryByText('In front')).toBeNull();
  });

  it("closes on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet();

    // Android calls the most recent listener first.
    act(() => void addListener.mock.lastCall[1]());

    expect(screen.queryByText('In front')).toBeNull();
  });
});

describe('invalid form', () => {
  function FormScreen() {
    const form = useApiForm({ defaultValues: { kind: null } });
    return (
      <Screen title="Form" footer={<SubmitButton form={form} label="Save" />}>
        <ChipField form={form} name="kind" label="Kind" options={[]} rules={{ required: true }} />
      </Screen>
    );
  }

  async function submitEmptyForm() {
    await renderScreen(FormScreen);
    await pressControl('Save');
    return screen.findByRole('alert');
  }

  it('announces the error with the label of its field', async () => {
    const alert = await submitEmptyForm();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      `Kind · ${alert.props.children}`,
    );
  });

  it('scrolls to a field that takes no keyboard focus', async () => {
    View.prototype.measureLayout.mockImplementation((_, onSuccess) => onSuccess(0, 1048));

    await submitEmptyForm();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1000 });
  });
});
