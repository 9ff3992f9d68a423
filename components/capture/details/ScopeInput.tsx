import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useScopeColor } from '@/hooks/useScopeColor';
import { offers } from '@/lib/capture/offers';
import { useScopesQuery } from '@/store/questions-api';

import { LineInput } from './FormInputs';
import type { DetailsForm } from './useDetailsForm';

export function ScopeInput({ form }: { form: DetailsForm }) {
  const { data: scopes = [] } = useScopesQuery();
  const colorOf = useScopeColor();
  const typed = useWatch({ control: form.control, name: 'scope' });
  // The input keeps its own text, so a chip starts it afresh.
  const [picks, setPicks] = useState(0);

  function pick(scope: string) {
    form.setValue('scope', scope === typed ? '' : scope, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setPicks(picks + 1);
  }

  const newestFirst = scopes.map(({ name }) => name).reverse();
  return (
    <View>
      <LineInput key={picks} form={form} name="scope" />
      <ChipRow scroll>
        {offers(newestFirst, newestFirst.includes(typed) ? '' : typed).map((scope) => (
          <Chip
            key={scope}
            label={scope}
            dotColor={colorOf(scope)}
            selected={scope === typed}
            onPress={() => pick(scope)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
