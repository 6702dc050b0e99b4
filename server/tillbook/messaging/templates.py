from typing import Literal

Language = Literal["en", "es", "zh"]

DEFAULT_LANGUAGE: Language = "en"

CODE_SUBJECTS = {
    "en": "Your Tillbook sign-in code",
    "es": "Tu código de acceso a Tillbook",
    "zh": "您的 Tillbook 登录验证码",
}
CODE_TEXTS = {
    "en": "{code} is your Tillbook sign-in code. It works for {minutes} minutes. Don't share it.",
    "es": "{code} es tu código de Tillbook. Vale durante {minutes} minutos. No lo compartas.",
    "zh": "{code} 是您的 Tillbook 登录验证码，{minutes} 分钟内有效，请勿告诉他人。",
}
INVITATION_TEXTS = {
    "en": "{shop_name} invited you to Tillbook. Install the app and sign in with this number.",
    "es": "{shop_name} te invitó a Tillbook. Instala la app e inicia sesión con este número.",
    "zh": "{shop_name} 邀请您加入 Tillbook。请安装应用并使用此手机号登录。",
}
