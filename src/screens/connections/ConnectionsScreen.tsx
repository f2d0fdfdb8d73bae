import {useImports} from '../../api/imports';
import {Heading} from '../../components/Heading';
import {NeedsConnection} from '../../components/NeedsConnection';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {CompanionCard} from './CompanionCard';
import {FilesCard} from './FilesCard';
import {ImportRow} from './ImportRow';
import {SportsWatchCard} from './SportsWatchCard';

export function ConnectionsScreen() {
  return (
    <Screen title="Connections" fixed>
      <PagedList
        list={useImports()}
        renderRow={arrival => <ImportRow arrival={arrival} />}
        header={
          <>
            <NeedsConnection to="link a watch or import files" />
            <CompanionCard />
            <SportsWatchCard />
            <FilesCard />
            <Heading title="Your imports" />
          </>
        }
        empty={{
          icon: 'file-import',
          title: 'No imports yet',
          message:
            'Workouts from your sports watch, and files that you choose, are listed here.',
        }}
      />
    </Screen>
  );
}
