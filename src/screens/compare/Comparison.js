import { useMemo } from 'react';

import { useCompareSelection } from '../../hooks/useCompareSelection';
import { getCollegeLabels } from '../../lib/comparison';
import { CollegeChips } from './CollegeChips';
import { ComparisonTable } from './ComparisonTable';
import { RadarChart } from './RadarChart';

export function Comparison({ colleges }) {
    const { selectedIds, seriesIndexes, toggleCollege } = useCompareSelection(colleges);
    const labeledColleges = useMemo(() => {
        const labels = getCollegeLabels(colleges);
        return colleges.map((college, index) => ({ ...college, label: labels[index] }));
    }, [colleges]);
    const series = selectedIds.map(id => ({
        ...labeledColleges.find(college => college.id === id),
        seriesIndex: seriesIndexes[id],
    }));

    return (
        <>
            <CollegeChips
                colleges={labeledColleges}
                seriesIndexes={seriesIndexes}
                onToggle={toggleCollege}
            />
            <RadarChart series={series} />
            <ComparisonTable series={series} />
        </>
    );
}
