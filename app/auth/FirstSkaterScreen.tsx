import type { ReactElement } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { SkaterNameForm } from '@/components/skaters/SkaterNameForm';
import { Button } from '@/components/ui/Button';
import { useAddSkater } from '@/hooks/skaters/useAddSkater';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';

export function FirstSkaterScreen(): ReactElement {
  const { auth } = useServices();
  const addSkater = useAddSkater();
  return (
    <AuthLayout title="Who's skating?" message="You, your child or a student. You can add more skaters later.">
      <SkaterNameForm submitLabel="Start the log" onSubmit={addSkater} />
      <Button
        label="Use another address"
        variant="plain"
        shape="pill"
        onPress={() => auth.signOut().catch(showErrorToast)}
      />
    </AuthLayout>
  );
}
