import { screen } from '@testing-library/react-native';

import { storeCollege } from '../factories';
import { advanceTime, openCollege, press, renderApp, startPhone, typeText } from '../renderApp';

const mockRenderedTexts = [];

// Every part of a screen draws a Text or a TextBox, so these two reveal what re-rendered.
jest.mock('../../src/components/Text', () => {
    const { Text } = jest.requireActual('../../src/components/Text');
    return {
        Text(props) {
            mockRenderedTexts.push([props.children].flat().join(''));
            return <Text {...props} />;
        },
    };
});
jest.mock('../../src/components/TextBox', () => {
    const { TextBox } = jest.requireActual('../../src/components/TextBox');
    return {
        TextBox(props) {
            mockRenderedTexts.push(props.label);
            return <TextBox {...props} />;
        },
    };
});

beforeEach(async () => {
    const phone = await startPhone();
    await storeCollege(phone.services, { ratings: { cost: 2 } });
    await renderApp(phone);
    await openCollege();
    mockRenderedTexts.length = 0;
});

test('a keystroke re-renders only its note and the save status', async () => {
    typeText('Dining note', 'a');
    await advanceTime(1000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(mockRenderedTexts.sort()).toEqual(['Dining note', 'Saved', 'Saving…']);
});

test('a star tap re-renders only its stars, the score and the progress', async () => {
    await press('Dining: 4 stars', 'radio');

    expect(mockRenderedTexts.sort()).toEqual(['2 of 12 rated', '3.0', 'Great']);
});
