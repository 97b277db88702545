// Patterns over the output of `normalizeWords`: English terms first, then those of other widely used languages.

export const PASSWORD_PATTERN =
    /pass ?(word|wd|phrase)|\bpwd\b|passwort|kennwort|wachtwoord|mot de passe|contraseña|senha|lösenord|hasło|heslo|şifre|парол|密码|密碼|パスワード|비밀번호/;

export const CURRENT_PASSWORD_PATTERN =
    /\b(old|current|existing|previous|altes|aktuell|huidig|ancien|actuel|actual\b|atual\b|attuale)|стар|текущ|旧|現在/;

export const NEW_PASSWORD_PATTERN =
    /\b(new ?(\w+ )?(pass|pw|pin)|new$|create|choose|neues|nieuw|nouveau|nueva|nova\b|nuova)|новый|придума|新/;

export const CONFIRMATION_PATTERN =
    /confirm|conferma|repeat|again|verif|\bre ?(type|enter)|wiederhol|bestätig|herhaal|repet|повтор|确认|確認/;

/** Secrets and codes that pages mask like a password. */
export const OTHER_SECRET_PATTERN =
    /\b(cvv|cvc|csc|ssn|otp|totp|cc)\b|one time|(security|verification|sms|auth\w*) code|social security|(card|account|routing) ?n(um|o\b)|answer|question|captcha|\bhint\b/;

export const USERNAME_PATTERN =
    /(user|usr|log ?in|log ?on|account|member|screen) ?(name|id\b)|\b(user|login|uid|uname)$|benutzer|gebruiker|utilisateur|pseudo|identifiant|usu[aá]rio|utente|användarnamn|użytkownik|kullanıcı|логин|пользовател|用户名|账号|帳號|ユーザー|아이디/;

export const EMAIL_PATTERN = /mail(?!ing)|courriel|correo|e post|почт|邮箱|メール|이메일/;

export const PHONE_PATTERN = /phone|mobile|\btel\b|tel[eé]fon|celular|телефон|手机/;

/** Fields that are never a username: search, codes, decoys, personal names, addresses, dates and payment details. */
export const UNRELATED_FIELD_PATTERN =
    /search|filter|query|^q$|captcha|\botp\b|one time|verification|promo|coupon|referr|invit|answer|(first|last|full|middle|given|family|real|display|sur) ?name|\b[fl]name|vorname|nachname|prénom|apellido|cognome|street|address (line|level)|\bcity|\b(title|subject|message)$|\b(fake|dummy)|optional|newsletter|subscri(be\b|ption)|\bzip|post(al)? ?code|country|birth|\b(day|month|year)\b|company$|company name|\b(cvv|cvc|cc)\b/;

/** Unlike the fields above, a "customer code" can be a username, but only next to a password. */
export const CODE_PATTERN = /code|token|\bpin\b|código|код|验证码/;

export const SIGN_IN_PATTERN =
    /\b(log|sign)(g?ing)? ?(in|on)(to)?\b|login|logon|signin|anmelden|einloggen|inloggen|logga in|connexion|connecter|inicia\w* sesi|entrar|ingresar|acce(der|di)|acessar|zaloguj|přihl|giriş|войти|вход|登录|登入|ログイン|로그인/;

export const SIGN_UP_PATTERN =
    /sign ?up|regist|\bcrea(te|r)?\b|\bjoin\b|get started|erstellen|inscri|créer|cadastr|criar|iscriv|zarejestruj|kayıt|регистр|注册|註冊|登録|가입/;

/** Buttons and forms that take an account name by itself: step one of a sign-in, or an account recovery. */
export const ACCOUNT_STEP_PATTERN =
    /continu|\bnext\b|forgot|recover|reset|restore|weiter|suivant|siguiente|próximo|avanti|volgende|далее|продолж|下一步|次へ/;

/** Buttons that submit a form without saying what it is for. */
export const SUBMIT_PATTERN =
    /submit|\bsave\b|update|change|confirm|unlock|\bset\b|^(go|ok|done|enter)$|speichern|ändern|valider|guardar|salva|сохран/;

/** Controls next to a login form that do not submit it. */
export const SIDE_ACTION_PATTERN =
    /forgot|cancel|close|\b(back|show|hide|reveal|toggle|help)\b|visib|\bwith (?!e ?mail|password)|vergessen|abbrechen|oublié|annuler|olvid|esquec|забыли|отмена/;
