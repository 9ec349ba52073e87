import escape from 'lodash/escape';

class Markup {
    constructor(text) {
        this.text = text;
    }

    toString() {
        return this.text;
    }
}

function serializeValue(value) {
    if (value instanceof Markup) return value.text;
    if (Array.isArray(value)) return value.map(serializeValue).join('');
    return value === false ? '' : escape(value);
}

/** Template tag that escapes every interpolated value except the result of another `markup` tag. */
export function markup(strings, ...values) {
    return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}

/** Exempts text from escaping. Never pass text that a student typed or imported. */
export function trustText(text) {
    return new Markup(text);
}
