import { httpsUrlSettingSchema, parseSettings, type User } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { seedReferenceData } from '../src/profile/referenceData';
import { S3_SETTING_SCHEMAS, toS3Settings } from '../src/releaseDependencies';
import { configureBucket } from './configureBucket';
import { removeBoard } from './removeBoard';
import { setUserRole } from './setUserRole';

type CommandContext = { getDb: () => Firestore; environment: NodeJS.ProcessEnv };

type Command = {
  parameters: string[];
  /** Resolves to the line that the operator reads. */
  run: (context: CommandContext, ...args: string[]) => Promise<string>;
};

function defineRoleCommand(role: User['role']): Command {
  return {
    parameters: ['<email>'],
    async run({ getDb }, email) {
      return `User ${await setUserRole(getDb(), email, role)} now has the role ${role}.`;
    },
  };
}

const COMMANDS = new Map<string, Command>([
  [
    'configure-bucket',
    {
      parameters: [],
      async run({ environment }) {
        const schemas = { ...S3_SETTING_SCHEMAS, WEB_URL: httpsUrlSettingSchema };
        const settings = parseSettings(schemas, environment);
        await configureBucket(toS3Settings(settings), settings.WEB_URL);
        return `Applied the policy and CORS rules to ${settings.S3_BUCKET_URL}.`;
      },
    },
  ],
  [
    'seed-reference-data',
    {
      parameters: [],
      async run({ getDb }) {
        await seedReferenceData(getDb());
        return 'Wrote the reference data.';
      },
    },
  ],
  ['grant-moderator', defineRoleCommand('moderator')],
  ['revoke-moderator', defineRoleCommand('student')],
  [
    'remove-board',
    {
      parameters: ['<universityId>', '<name>'],
      async run({ getDb }, universityId, name) {
        const postCount = await removeBoard(getDb(), universityId, name);
        return `Removed the board and moved ${postCount} post(s) to General.`;
      },
    },
  ],
]);

export async function runOperatorCommand(
  [name = '', ...args]: string[],
  context: CommandContext,
): Promise<string> {
  const command = COMMANDS.get(name);
  if (command?.parameters.length === args.length) return command.run(context, ...args);
  const usageLines = [...COMMANDS].map(([commandName, { parameters }]) =>
    ['  npm run operator --', commandName, ...parameters].join(' '),
  );
  throw new Error(`Usage:\n${usageLines.join('\n')}`);
}
