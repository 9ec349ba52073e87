import { buildEntries } from '../../../test/factories';
import {
    assignSeriesIndexes,
    getCollegeLabels,
    getComparisonRows,
    resolveSelection,
} from '../comparison';
import { getPolygonPoints } from '../radarGeometry';

const buildCollege = (id, ratings = { dining: 3 }) => ({ id, entries: buildEntries(ratings, id) });

test('selects the three most recent rated colleges by default', () => {
    const colleges = [
        buildCollege('unrated', {}),
        ...['a', 'b', 'c', 'd'].map(id => buildCollege(id)),
    ];

    expect(resolveSelection([], colleges)).toEqual(['a', 'b', 'c']);
});

test('drops a deleted college from the stored selection', () => {
    expect(resolveSelection(['deleted', 'b'], [buildCollege('a'), buildCollege('b')])).toEqual([
        'b',
    ]);
});

test('keeps the series index of a college that stays selected', () => {
    expect(assignSeriesIndexes(['b', 'c', 'd'], { a: 0, b: 1, c: 2 })).toEqual({
        b: 1,
        c: 2,
        d: 0,
    });
});

test('tells identical names apart by date, then by number', () => {
    const colleges = ['2027-03-01', '2027-03-01', '2027-02-01'].map(visitDate => ({
        name: 'Duke',
        visitDate,
    }));

    expect(getCollegeLabels(colleges)).toEqual([
        'Duke · Mar 1, 2027 · #1',
        'Duke · Mar 1, 2027 · #2',
        'Duke · Feb 1, 2027',
    ]);
});

test('marks every college that has the highest score of a row', () => {
    const [overallRow] = getComparisonRows([
        buildCollege('a', { cost: 4 }),
        buildCollege('b', { cost: 4 }),
        buildCollege('c'),
    ]);

    expect(overallRow.cells.map(cell => cell.isHighest)).toEqual([true, true, false]);
});

test('marks nothing in a row with one score', () => {
    const valueRow = getComparisonRows([buildCollege('a', { cost: 1 }), buildCollege('b')]).at(-1);

    expect(valueRow.cells).toEqual([
        { score: 1, isHighest: false },
        { score: null, isHighest: false },
    ]);
});

test('draws 5 at the outer ring and a missing score at the center', () => {
    expect(getPolygonPoints([5, null, 0, 0, 5], 100)).toBe(
        '0.0,-100.0 0.0,0.0 0.0,0.0 0.0,0.0 -95.1,-30.9',
    );
});
