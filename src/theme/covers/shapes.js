/** SVG path builders. All wind clockwise, so shapes joined into one path never cancel out. */
import range from 'lodash/range';

export function drawRect(x, y, width, height) {
    return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function drawCircle(x, y, radius) {
    const arc = `a${radius} ${radius} 0 0 1`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** A rectangle with a semicircular top. */
export function drawArch(x, y, width, height) {
    const radius = width / 2;
    return `M${x} ${y + radius}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}h${-width}z`;
}

/** A trapezoid on the base (x, baseY, width); a triangle when topWidth is 0. */
export function drawRoof(x, baseY, width, height, topWidth = 0) {
    const inset = (width - topWidth) / 2;
    return `M${x} ${baseY}l${inset} ${-height}h${topWidth}l${inset} ${height}z`;
}

export function drawCloud(x, y, scale = 1) {
    return (
        drawArch(x, y - 10 * scale, 20 * scale, 10 * scale) +
        drawArch(x + 12 * scale, y - 16 * scale, 30 * scale, 16 * scale) +
        drawArch(x + 36 * scale, y - 9 * scale, 18 * scale, 9 * scale)
    );
}

export function drawTree(x, y, radius) {
    return (
        drawCircle(x, y, radius) +
        drawCircle(x - radius * 0.7, y + radius * 0.55, radius * 0.7) +
        drawCircle(x + radius * 0.75, y + radius * 0.5, radius * 0.72)
    );
}

export function drawPine(x, baseY, height) {
    return range(3)
        .map(tier => {
            const width = height * (0.56 - tier * 0.12);
            return drawRoof(x - width / 2, baseY - tier * height * 0.25, width, height * 0.5);
        })
        .join('');
}

/** Repeats drawShape(x, y) on a grid. */
export function drawGrid([x, y], [columnCount, rowCount], [stepX, stepY], drawShape) {
    return range(rowCount)
        .flatMap(row =>
            range(columnCount).map(column => drawShape(x + column * stepX, y + row * stepY)),
        )
        .join('');
}
