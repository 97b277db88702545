// Patterns over the output of `normalizeWords`: English terms first, then those of other widely used languages.

export const PASSWORD_PATTERN =
    /pass ?(word|wd|phrase)|\bpwd\b|passwort|kennwort|wachtwoord|mot de passe|contraseña|senha|lösenord|passord|adgangskode|salasana|jelszó|parola|hasło|heslo|şifre|парол|密码|密碼|パスワード|비밀번호/;

export const CURRENT_PASSWORD_PATTERN =
    /\b(old|current|existing|previous|altes|aktuell|huidig|ancien|actuel|actual\b|atual\b|attuale)|стар|текущ|旧|現在/;

export const NEW_PASSWORD_PATTERN =
    /\b(new ?(\w+ )?(pass|pw|pin)|new$|create|choose|neues|nieuw|nouveau|nueva|nova\b|nuova)|новый|придума|新/;

export const CONFIRMATION_PATTERN =
    /confirm|conferma|repeat|again|verif|\bre ?(type|enter)|wiederhol|bestätig|herhaal|repet|повтор|确认|確認/;

/** Secrets and codes that pages mask like a password. */
export const OTHER_SECRET_PATTERN =
    /\b(cvv|cvc|csc|ssn|otp|totp|cc)\b|one time|(security|verification|validation|sms|auth\w*) code|gift|voucher|social security|(card|account|routing) ?n(um|o\b)|answer|question|captcha|\bhint\b/;

export const USERNAME_PATTERN =
    /(user|usr|log ?in|log ?on|account|member|screen) ?(name|id\b)|(login|\b(user|usr|uid|uname|nick|user account))$|benutzer|gebruiker|utilisateur|pseudo|identifiant|usu[aá]rio|utente|utiliza[dt]or|användarnamn|bru[gk]ernavn|käyttäjä|felhasználó|už[ií]vate|użytkownik|korisni|kullanıcı|pengguna|лог[иі]н|пользовател|користувач|потребител|χρήστη|کاربری|المستخدم|用[户戶]名|[账帐]号|帳號|ユーザー|아이디/;

export const EMAIL_PATTERN = /mail(?!ing)|courriel|correo|e post|почт|邮箱|メール|이메일/;

export const PHONE_PATTERN = /phone|mobile|\btel\b|tel[eé]fon|celular|телефон|手机/;

export const PERSONAL_DETAIL_PATTERN =
    /(first|last|full|middle|given|family|real|display|sur) ?name|\b[fl]name|vorname|nachname|prénom|^(nom|nome|nombre)$|apellido|cognome|birth/;

/** Other fields that are never a username: search, codes, decoys, addresses, dates and payment details. */
export const UNRELATED_FIELD_PATTERN =
    /search|keyword|recherch|\b(suche|busca|cerca|zoek)|szukaj|поиск|搜索|検索|filter|query|^(q|your name)$|captcha|\botp\b|one time|verification|promo|coupon|referr|invit|answer|street|address (line|level)|\bcity|\b(title|subject|message)$|\b(fake|dummy)|optional|newsletter|subscri(be\b|ption)|\bzip|postal|post ?code|gift|voucher|country|\b(day|month|year)\b|company$|company name|\b(cvv|cvc|cc)\b/;

/** Forms that take a name or an email address but belong to no account. */
export const UNRELATED_FORM_PATTERN = /\b(search|newsletter|subscribe\b|[ck]onta[ck]t|comment|feedback)/;

/** Unlike an unrelated field, a "customer code" can be a username, but only next to a password. */
export const CODE_PATTERN = /code|token|\bpin\b|código|код|验证码/;

export const ONE_TIME_CODE_PATTERN = /\b(t?otp|[mt]fa)\b|one time|(two|second) ?(fa|step)|authenticator/;

/** Codes that no authenticator computes. */
export const OTHER_CODE_PATTERN =
    /promo|coupon|discount|gift|voucher|referr|invit|zip|post|country|area|captcha|\b(cvv|cvc|cc|card)\b|recovery|backup|search/;

export const SIGN_IN_PATTERN =
    /\b(log|sign)(g?ing)? ?(in|on)(to)?\b|login|logon|signin|anmelden|einloggen|inloggen|logga in|connexion|connecter|inicia\w* sesi|entrar|ingresar|acce(der|di)|acessar|zaloguj|p[rř]ihl|giriş|войти|вход|登录|登入|ログイン|로그인/;

export const SIGN_UP_PATTERN =
    /sign ?up|regis[tz](?!ered)|\bcrea(te|r)?\b|\bjoin\b|get started|new ?account|erstellen|inscri(?!t)|créer|cadastr|criar|iscriv|rejestr(uj|ac)|kayıt|регистр|注册|註冊|登録|가입/;

/** Text that surrounds only one kind of form, such as "Forgot password?" or "Already have an account?". */
export const SIGN_IN_TEXT_PATTERN =
    /forgot|remember me|(keep me|stay) (sign|logg)ed|t have an|vergessen|oublié|olvid|esquec|забыли|忘/;

export const SIGN_UP_TEXT_PATTERN = /already|i (agree|accept)|by (creating|signing up|registering|joining)/;

export const PASSWORD_REQUIREMENT_PATTERN = /(least|min\w*) char|characters min|upper ?case|strength/;

export const REJECTION_PATTERN = /incorre|wrong|inv[aá]lid|(not|n t) match|falsch|errat|неверн|错误/;

/** Buttons and forms that take an account name by itself: step one of a sign-in, or an account recovery. */
export const ACCOUNT_STEP_PATTERN =
    /continu|\bnext\b|forgot|recover|reset|restore|weiter|suivant|siguiente|próximo|avanti|volgende|далее|продолж|下一步|次へ/;

/** Buttons that submit a form without saying what it is for. */
export const SUBMIT_PATTERN =
    /submit|\bsave\b|update|change|confirm|unlock|\bset\b|^(go|ok|done|enter)$|speichern|ändern|valider|guardar|salva|сохран/;

/** Controls next to a login form that do not submit it. */
export const SIDE_ACTION_PATTERN =
    /forgot|cancel|close|\b(back|show|hide|reveal|toggle|help)\b|visib|\bwith (?!e ?mail|password)|vergessen|abbrechen|oublié|annuler|olvid|esquec|забыли|отмена/;
