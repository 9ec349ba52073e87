import { createEntryAutosave } from '../entryAutosave';

let writeEntries;
let autosave;

beforeEach(() => {
    jest.useFakeTimers();
    writeEntries = jest.fn(async () => {});
    autosave = createEntryAutosave([], writeEntries);
});

test('writes a rating at once', () => {
    autosave.getState().setRating('dining', 4);

    expect(writeEntries).toHaveBeenCalledWith([{ promptKey: 'dining', rating: 4, note: '' }]);
});

test('writes a note 500 ms after the last edit', async () => {
    autosave.getState().setNote('dining', 'a');
    await jest.advanceTimersByTimeAsync(300);
    autosave.getState().setNote('dining', 'ab');

    await jest.advanceTimersByTimeAsync(499);
    expect(writeEntries).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(writeEntries).toHaveBeenCalledWith([{ promptKey: 'dining', rating: null, note: 'ab' }]);
});

test('keeps a note unsaved when it changes during a write', async () => {
    autosave.getState().setNote('dining', 'a');
    const write = autosave.getState().flushEntries();
    autosave.getState().setNote('dining', 'ab');
    await write;

    expect(autosave.getState().hasUnsavedNote).toBe(true);
});

test('includes a failed entry in the next write', async () => {
    writeEntries.mockRejectedValueOnce(new Error('disk I/O error'));
    autosave.getState().setNote('dining', 'kept');
    await autosave.getState().flushEntries();

    autosave.getState().setRating('cost', 2);

    expect(writeEntries.mock.lastCall[0].map(entry => entry.promptKey)).toEqual(['dining', 'cost']);
});
