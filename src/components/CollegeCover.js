import { getPaletteName } from '../theme/covers/coverDrawing';
import { Illustration } from './Illustration';
import { PhotoImage } from './PhotoImage';

/** The cover photo, or the college's illustration when there is none to show. */
export function CollegeCover({ college, fileName, style }) {
    const illustration = (
        <Illustration
            setting={college.setting}
            paletteName={getPaletteName(college.id)}
            style={style}
        />
    );
    return fileName ? (
        <PhotoImage fileName={fileName} fallback={illustration} style={style} />
    ) : (
        illustration
    );
}
