import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { pickPicture } from '../../services/files/pickFiles';
import { uploadFile } from '../../services/files/uploadFile';
import { useServices } from '../../services/services';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Inline } from '../common/Stack';

/** Unlike the fields around it, this saves at once. */
export function LogoField() {
  const { api } = useServices();
  const { name, logoUrl } = useMembership().company;
  const disabled = !usePermissions().can('updateCompany');
  const perform = usePerform();
  const confirm = useConfirm();

  async function choose() {
    const [picture] = await pickPicture();
    if (picture) await perform('updateCompany', { logoKey: await uploadFile(api, picture) });
  }

  async function remove() {
    const question = {
      title: 'Remove the logo?',
      message: 'Your portal and e-mails will show only your name.',
      action: 'Remove',
    };
    if (await confirm(question)) await perform('updateCompany', { logoKey: null });
  }

  return (
    <Inline wrap>
      {logoUrl ? (
        <Image
          source={logoUrl}
          alt="Your logo"
          accessibilityLabel="Your logo"
          contentFit="contain"
          style={styles.logo}
        />
      ) : (
        <Avatar name={name} />
      )}
      <Button
        kind="outlined"
        label={logoUrl ? 'Change logo' : 'Add a logo'}
        disabled={disabled}
        onPress={choose}
      />
      {logoUrl && (
        <Button
          kind="text"
          label="Remove"
          description="Remove logo"
          disabled={disabled}
          onPress={remove}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ logo: { width: 56, height: 56 } });
