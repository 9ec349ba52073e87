/**
 * One scene a campus setting, on a 400 × 220 canvas. A layer is `[paletteColor, ...paths]`, back to
 * front. Cards crop the top, so the subject stays below y = 66.
 */
import {
    drawArch,
    drawCircle,
    drawCloud,
    drawGrid,
    drawPine,
    drawRect,
    drawRoof,
    drawTree,
} from './shapes';

const drawArchedWindow = (x, y) => drawArch(x, y, 8, 15);
const drawSquareWindow = (x, y) => drawRect(x, y, 6, 8);

const CLOUDS = ['cloud', drawCloud(22, 104), drawCloud(96, 58, 0.8), drawCloud(268, 44, 0.9)];
const HILLS = ['distance', 'M0 168Q70 128 150 160T290 152T400 146V220H0z'];
const LAWN = ['lawn', 'M0 204Q200 190 400 204V220H0z'];
const WALKWAY = ['walkway', drawRoof(172, 220, 56, 23, 18)];

const town = [
    ['sun', drawCircle(296, 104, 21)],
    CLOUDS,
    HILLS,
    ['wall', drawRect(84, 146, 232, 56), drawRect(183, 94, 34, 50)],
    [
        'roof',
        drawRoof(76, 148, 248, 19, 212),
        drawRoof(178, 96, 44, 28),
        drawRect(179, 94, 42, 4),
        drawRect(110, 121, 8, 12),
        drawRect(282, 121, 8, 12),
    ],
    ['wallLight', drawRect(170, 146, 60, 56), drawRoof(170, 146, 60, 17)],
    [
        'trim',
        drawCircle(200, 112, 9),
        drawRect(166, 146, 68, 3),
        drawGrid([94, 155], [5, 2], [14.5, 21], drawArchedWindow),
        drawGrid([240, 155], [5, 2], [14.5, 21], drawArchedWindow),
        drawArch(187, 166, 26, 34),
        drawCircle(200, 157, 3),
    ],
    [
        'roof',
        drawArch(191, 171, 18, 29),
        drawRect(199.2, 105.5, 1.6, 7),
        drawRect(199.2, 111.4, 6, 1.6),
    ],
    ['treeLight', drawTree(58, 176, 20), drawTree(342, 178, 19)],
    ['tree', drawTree(14, 168, 28), drawTree(388, 170, 28)],
    LAWN,
    WALKWAY,
];

const city = [
    ['sun', drawCircle(282, 98, 20)],
    CLOUDS,
    [
        'distance',
        drawRect(0, 138, 40, 70),
        drawRect(70, 112, 34, 96),
        drawRect(150, 104, 36, 104),
        drawRect(236, 122, 44, 86),
        drawRect(322, 108, 32, 100),
        drawRect(368, 132, 32, 76),
    ],
    ['wall', drawRect(26, 124, 52, 80), drawRect(274, 132, 54, 72)],
    [
        'roof',
        drawRect(94, 92, 54, 112),
        drawRect(104, 82, 34, 10),
        drawRect(120, 68, 2, 14),
        drawRect(196, 80, 50, 124),
        drawRect(342, 116, 46, 88),
    ],
    [
        'window',
        drawGrid([34, 132], [3, 4], [15, 15], drawSquareWindow),
        drawGrid([103, 101], [3, 6], [15, 15], drawSquareWindow),
        drawGrid([204, 89], [3, 5], [14, 15], drawSquareWindow),
        drawGrid([283, 140], [3, 4], [15, 15], drawSquareWindow),
        drawGrid([349, 124], [3, 4], [13, 15], drawSquareWindow),
    ],
    ['wallLight', drawRect(146, 160, 108, 42), drawRoof(164, 160, 72, 16)],
    [
        'trim',
        drawRect(142, 158, 116, 4),
        drawGrid([156, 170], [5, 1], [19, 0], (x, y) => drawArch(x, y, 12, 28)),
    ],
    ['treeLight', drawTree(86, 188, 14), drawTree(322, 188, 14)],
    ['tree', drawTree(10, 180, 22), drawTree(392, 182, 22)],
    LAWN,
    WALKWAY,
];

const suburb = [
    ['sun', drawCircle(290, 102, 20)],
    CLOUDS,
    HILLS,
    ['treeLight', drawTree(92, 152, 22), drawTree(310, 152, 22)],
    [
        'roof',
        drawArch(166, 84, 68, 40),
        drawArch(195, 73, 10, 14),
        drawRoof(92, 162, 216, 13, 196),
        drawRoof(22, 178, 56, 20),
        drawRoof(322, 178, 56, 20),
    ],
    [
        'wall',
        drawRect(98, 162, 204, 40),
        drawRect(162, 118, 76, 30),
        drawRect(28, 178, 44, 26),
        drawRect(328, 178, 44, 26),
    ],
    ['roof', drawRect(152, 148, 96, 52)],
    [
        'trim',
        drawRect(159, 116, 82, 4),
        drawRoof(144, 148, 112, 24),
        drawRect(148, 148, 104, 4),
        drawGrid([153, 152], [6, 1], [17.4, 0], (x, y) => drawRect(x, y, 7, 42)),
        drawRect(144, 193, 112, 6),
        drawGrid([107, 172], [3, 1], [14, 0], drawArchedWindow),
        drawGrid([257, 172], [3, 1], [14, 0], drawArchedWindow),
        drawGrid([37, 184], [2, 1], [20, 0], drawSquareWindow),
        drawGrid([337, 184], [2, 1], [20, 0], drawSquareWindow),
    ],
    ['wall', drawCircle(200, 139, 4)],
    [
        'tree',
        drawTree(0, 180, 20),
        drawTree(400, 180, 20),
        drawTree(86, 194, 10),
        drawTree(314, 194, 10),
    ],
    LAWN,
    WALKWAY,
];

const rural = [
    ['sun', drawCircle(246, 96, 19)],
    CLOUDS,
    ['distance', drawRoof(-30, 200, 250, 116), drawRoof(170, 200, 280, 122)],
    ['trim', 'M95 84l21.6 20-13-4-8.6 8-9-8-12.6 4z', 'M310 78l25.2 22-15-4-10.2 9-10-9-15.2 4z'],
    ['treeLight', 'M0 176Q90 142 200 178T400 164V220H0z'],
    ['wall', drawRect(134, 168, 132, 34), drawRect(191, 132, 18, 20)],
    [
        'roof',
        drawRoof(126, 169, 148, 21, 112),
        drawArch(189, 121, 22, 13),
        drawRect(199.4, 106, 1.2, 16),
        'M200 106l13 4-13 4z',
    ],
    ['wallLight', drawRect(180, 168, 40, 34), drawRoof(180, 168, 40, 16)],
    [
        'trim',
        drawArch(196.5, 137, 7, 10),
        drawCircle(200, 164, 4),
        drawArch(192, 176, 16, 24),
        drawGrid([141, 176], [3, 1], [12.5, 0], drawArchedWindow),
        drawGrid([226, 176], [3, 1], [12.5, 0], drawArchedWindow),
    ],
    [
        'tree',
        drawPine(20, 206, 76),
        drawPine(58, 204, 56),
        drawPine(112, 202, 50),
        drawPine(86, 202, 36),
        drawPine(286, 202, 38),
        drawPine(316, 204, 46),
        drawPine(352, 206, 66),
        drawPine(388, 206, 82),
    ],
    LAWN,
    WALKWAY,
];

export const SCENES = { city, suburb, town, rural, unknown: town };
