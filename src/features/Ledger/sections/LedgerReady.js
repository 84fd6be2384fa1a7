import { useNavigation } from '@react-navigation/native';
import { describeFile } from '#rules/documents.js';
import { pageUrl } from '#rules/schemas/documents.js';
import { shareDocument } from '../../../data/documents';
import { RemoteImage } from '../../../device/RemoteImage';
import { SHARE_VERB } from '../../../device/share';
import { makeStyles, radius } from '../../../theme';
import {
  attempt,
  Banner,
  Button,
  Row,
  Screen,
  Touchable,
} from '../../../widgets';

export const LedgerReady = ({ document, onEdit, onDone }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen
      title="Photo ledger"
      subtitle={document.name}
      scroll
      maxWidth={480}
      onBack={onEdit}
      footer={
        <Row>
          <Button title="Done" variant="outline" grow onPress={onDone} />
          <Button
            title={SHARE_VERB}
            icon="share-outline"
            grow
            onPress={() => attempt(() => shareDocument(document))}
          />
        </Row>
      }
    >
      <Banner
        tone="success"
        title="Saved in the project’s Documents"
        message={describeFile(document)}
      />
      <Touchable
        label="Read the ledger"
        style={styles.paper}
        onPress={() =>
          navigation.navigate('Document', { documentId: document.id })
        }
      >
        <RemoteImage uri={pageUrl(document.id, 1)} style={styles.page} />
      </Touchable>
    </Screen>
  );
};

const useStyles = makeStyles(palette => ({
  paper: {
    aspectRatio: 210 / 297,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  page: { flex: 1 },
}));
