import { useRef } from 'react';

import { useForm } from '../hooks/useForm';
import { parseFields, schoolDetailsSchema } from '../lib/schemas';
import { Button } from './Button';
import { TextField } from './FormField';

/** The name, city and state form. onSubmit receives trimmed, valid values. */
export function SchoolDetailsForm({ initialValues, onSubmit }) {
    const cityRef = useRef(null);
    const stateRef = useRef(null);
    const { values, errors, setValue, submitForm } = useForm(initialValues, fields =>
        onSubmit(parseFields(schoolDetailsSchema, fields)),
    );

    function getFieldProps(name) {
        return {
            value: values[name],
            error: errors[name],
            onChangeText: text => setValue(name, text),
            autoCorrect: false,
            submitBehavior: 'submit',
        };
    }

    return (
        <>
            <TextField
                {...getFieldProps('name')}
                label="Name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => cityRef.current.focus()}
            />
            <TextField
                {...getFieldProps('city')}
                ref={cityRef}
                label="City"
                isOptional
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => stateRef.current.focus()}
            />
            <TextField
                {...getFieldProps('state')}
                ref={stateRef}
                label="State"
                placeholder="Two letters, like OH"
                autoCapitalize="characters"
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <Button title="Save" onPress={submitForm} />
        </>
    );
}
