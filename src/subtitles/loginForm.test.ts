import { subtitleLoginSchema } from './loginForm';

const LOGIN = { username: 'deniz', password: 'secret' };

it.each([
  [{ username: ' ' }, 'usernameRequired'],
  [{ username: 'deniz@mail.example' }, 'usernameIsEmail'],
  [{ password: '' }, 'passwordRequired'],
])('rejects %j with %s', (fields, code) => {
  const { error } = subtitleLoginSchema.safeParse({ ...LOGIN, ...fields });

  expect(error.issues).toMatchObject([{ message: code }]);
});

it('trims the username, and not the password', () => {
  expect(subtitleLoginSchema.parse({ username: ' deniz ', password: ' secret ' })).toEqual({
    username: 'deniz',
    password: ' secret ',
  });
});
