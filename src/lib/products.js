/** Returns "year" or "3 months". */
export function formatPeriod({ periodUnit, periodCount }) {
    return periodCount === 1 ? periodUnit : `${periodCount} ${periodUnit}s`;
}

const PERIOD_TITLES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

export function getProductTitle(product) {
    return product.periodCount === 1
        ? PERIOD_TITLES[product.periodUnit]
        : `Every ${formatPeriod(product)}`;
}
