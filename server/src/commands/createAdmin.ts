import { newUserSchema } from '@ankpath/core/contract/users';
import { generatePassword, hashPassword } from '../accounts/passwords';
import { insertUser } from '../accounts/users';
import { exitWithError } from '../exitWithError';
import { validateInput } from '../http/validation';
import { runCommand } from '../runCommand';

const [collegeId, ...nameParts] = process.argv.slice(2);
if (nameParts.length === 0) {
  exitWithError(new Error('Usage: npm run create-admin -- ID "Name"'));
}

await runCommand(async ({ db, clock }) => {
  const { password, ...fields } = validateInput(newUserSchema, {
    collegeId,
    name: nameParts.join(' '),
    role: 'admin',
    headOffice: true,
    password: generatePassword(),
  });
  const passwordHash = await hashPassword(password);
  const admin = await insertUser(db, { ...fields, passwordHash, createdAt: clock.now() });
  console.log(`Created head-office admin ${admin.collegeId}. The password, shown only once:`);
  console.log(password);
});
