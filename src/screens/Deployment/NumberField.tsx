import type {ComponentProps} from 'react';
import {TextField} from '../../components';

export const NumberField = (props: ComponentProps<typeof TextField>) => (
  <TextField {...props} keyboardType="decimal-pad" />
);
