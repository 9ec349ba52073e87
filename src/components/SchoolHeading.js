import { formatLocationAndSetting } from '../lib/schools';
import { Column } from './Layout';
import { Text } from './Text';

/** A school's name over a detail line, which defaults to its location and setting. */
export function SchoolHeading({ school, detail = formatLocationAndSetting(school), children }) {
    return (
        <Column isFlexible style={{ gap: 2 }}>
            <Text variant="heading" numberOfLines={3}>
                {school.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
                {detail}
            </Text>
            {children}
        </Column>
    );
}
