import { useId, useLayoutEffect, useRef } from 'react';
import { useController } from 'react-hook-form';

/** Stops the surrounding form while there is a problem, and shows it once the field was left or submitted. */
export const useFieldCheck = (problem: string | null) => {
    const latest = useRef(problem);
    useLayoutEffect(() => {
        latest.current = problem;
    });
    const { field, fieldState } = useController({
        name: useId().replace(/\W/g, ''),
        rules: { validate: () => latest.current === null },
        shouldUnregister: true,
    });
    return {
        register: field.ref,
        onBlur: field.onBlur,
        error: fieldState.isTouched || fieldState.invalid ? problem : null,
    };
};
