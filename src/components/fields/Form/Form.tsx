import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

/** Joins fields to the button that `submits` them. Every page and sheet is one. */
export const Form = ({ children }: { children: ReactNode }) => (
    <FormProvider {...useForm()}>{children}</FormProvider>
);
