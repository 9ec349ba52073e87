import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import App from '../App';
import { createClock } from '../src/services/clock';
import { launchTestDevice, START_TIME } from './testDevice';

/** Long enough for queued writes, refetches and a sheet's closing, and below every debounce. */
const SETTLE_MS = 20;

function FakeTimePicker({ value, onChange }) {
    return <TextInput aria-label="Time" value={value} onChangeText={onChange} />;
}

/** Starts a phone on fake timers. Store any records on it, then call renderApp. */
export async function startPhone() {
    const phone = await launchTestDevice({ clock: createClock() });
    jest.useFakeTimers({ now: new Date(START_TIME) });
    return phone;
}

export function advanceTime(milliseconds) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function flushUpdates() {
    await advanceTime(SETTLE_MS);
    await advanceTime(SETTLE_MS);
}

/** Runs an event from outside the app, such as a store update, and waits for its effects. */
export async function emitEvent(trigger) {
    await act(async () => trigger());
    await flushUpdates();
}

export async function renderApp({ services }) {
    render(<App services={{ ...services, TimePicker: FakeTimePicker }} />);
    await flushUpdates();
    await flushUpdates();
}

export async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
    await flushUpdates();
}

/** Presses a control twice before the app can react to the first press. */
export async function doublePress(name) {
    const control = await screen.findByRole('button', { name });
    fireEvent.press(control);
    fireEvent.press(control);
    await flushUpdates();
}

/** Presses the header's + button; an empty Journal has a second button with the same text. */
export async function pressAddCollege() {
    fireEvent.press(screen.getByLabelText('Add College'));
    await flushUpdates();
}

export async function openTab(name) {
    fireEvent.press(screen.getByLabelText(name));
    await flushUpdates();
}

export function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export function openCollege(name = 'Alder Grove College') {
    return press(new RegExp(`^${name},`));
}

export async function searchFor(query) {
    typeText('Search colleges', query);
    await advanceTime(400);
    await flushUpdates();
}

export async function selectSchool(name) {
    await searchFor(name);
    await press(new RegExp(`^${name}.*undergrads`));
}

export async function addPhotoFromLibrary(promptTitle = 'Dining') {
    await press(`Add photo to ${promptTitle}`);
    await press('Choose from library');
}
