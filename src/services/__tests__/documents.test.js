import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDocumentPicker } from '../documentPicker';
import { createPrinter } from '../printer';
import { createSharing } from '../sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the document picker accepts any type and returns a cache copy', async () => {
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: 'file:///cache/renamed.txt' }],
    });

    expect(await createDocumentPicker().pickFile()).toBe('file:///cache/renamed.txt');
    expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({
        type: '*/*',
        copyToCacheDirectory: true,
    });
});

test('the document picker resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDocumentPicker().pickFile()).toBeNull();
});

test('sharing passes the MIME type that Android needs', async () => {
    await createSharing().shareFile('file:///a.json', {
        mimeType: 'application/json',
        title: 'a.json',
    });

    expect(shareAsync).toHaveBeenCalledWith('file:///a.json', {
        mimeType: 'application/json',
        dialogTitle: 'a.json',
    });
});

test('page margins come from CSS on Android and from the print options on iOS', async () => {
    printToFileAsync.mockResolvedValue({ uri: 'file:///cache/a.pdf' });
    const printer = createPrinter();

    await printer.createPdf('<p>');

    expect([printer.cssPageMargin, printToFileAsync.mock.lastCall[0].margins.top]).toEqual([
        Platform.OS === 'ios' ? null : 44,
        44,
    ]);
});

test('closing the iOS print dialog is not an error', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(createPrinter().printHtml('<p>')).resolves.toBeUndefined();
});

test('any other print failure rejects', async () => {
    printAsync.mockRejectedValue(new Error('no print service'));

    await expect(createPrinter().printHtml('<p>')).rejects.toThrow('no print service');
});
