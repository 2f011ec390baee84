import type { Texts } from '../types';

export const importErrorTexts = {
  refused: {
    en: 'Provider refused the request ({{httpStatus}})',
    tr: 'Sağlayıcı isteği reddetti ({{httpStatus}})',
  },
  'refused-hint': {
    en: 'Check that your subscription is active and your details are correct.',
    tr: 'Aboneliğinizin etkin, bilgilerinizin doğru olduğundan emin olun.',
  },
  'provider-unavailable': {
    en: 'The provider is down or busy',
    tr: 'Sağlayıcı şu anda kapalı veya yoğun',
  },
  'provider-unavailable-hint': {
    en: 'The problem is on the provider’s side. Try again in a few minutes.',
    tr: 'Sorun sağlayıcıdan kaynaklanıyor. Birkaç dakika sonra yeniden deneyin.',
  },
  unauthorized: { en: 'Wrong username or password', tr: 'Kullanıcı adı veya şifre yanlış' },
  'unauthorized-hint': {
    en: 'Compare them with the details that your provider sent you.',
    tr: 'Sağlayıcınızın gönderdiği bilgilerle karşılaştırın.',
  },
  expired: { en: 'Your subscription has expired', tr: 'Aboneliğinizin süresi dolmuş' },
  'expired-hint': {
    en: 'Renew it with your provider, then try again.',
    tr: 'Aboneliğinizi yeniledikten sonra tekrar deneyin.',
  },
  banned: { en: 'Your provider has disabled this account', tr: 'Sağlayıcınız bu hesabı kapatmış' },
  'banned-hint': {
    en: 'Contact your provider to have it turned back on.',
    tr: 'Yeniden açtırmak için sağlayıcınızla görüşün.',
  },
  timeout: { en: 'The provider stopped responding', tr: 'Sağlayıcı yanıt vermiyor' },
  'timeout-hint': {
    en: 'Nothing arrived for {{timeoutSec}} seconds. The server may be busy.',
    tr: '{{timeoutSec}} saniye boyunca veri gelmedi. Sunucu yoğun olabilir.',
  },
  'slow-start-hint': {
    en: 'Nothing arrived for {{timeoutSec}} seconds. A large playlist can be slow to start, so Retry waits longer.',
    tr: '{{timeoutSec}} saniye boyunca veri gelmedi. Büyük listeler geç başlayabilir; yeniden denediğinizde daha uzun beklenecek.',
  },
  unreachable: { en: 'Could not reach the provider', tr: 'Sağlayıcıya ulaşılamadı' },
  'unreachable-hint': {
    en: 'Check your connection and the address.',
    tr: 'İnternet bağlantınızı ve adresi kontrol edin.',
  },
  'invalid-format': { en: 'This is not a playlist', tr: 'Bu bir oynatma listesi değil' },
  'invalid-format-hint': {
    en: 'The address returned something else, such as a web page. Check it for typos. If it is correct, your provider may be blocking the request.',
    tr: 'Adresten web sayfası gibi başka bir içerik geldi. Yazımını kontrol edin. Adres doğruysa sağlayıcınız isteği engelliyor olabilir.',
  },
  'text-encoding': {
    en: 'The playlist’s letters could not be read',
    tr: 'Listedeki harfler okunamadı',
  },
  'text-encoding-hint': {
    en: 'It was saved in another text encoding. Choose the one for its language.',
    tr: 'Liste başka bir metin kodlamasıyla kaydedilmiş. Diline uygun olanı seçin.',
  },
  'malformed-rows': {
    en: 'More than {{limit}} entries in a row are damaged',
    tr: 'Art arda gelen bozuk kayıtlar {{limit}} sınırını aşıyor',
  },
  'malformed-rows-hint': {
    en: 'Your library was left as it was. Try again later, or ask your provider for an M3U link.',
    tr: 'Kitaplığınız değiştirilmedi. Daha sonra yeniden deneyin veya sağlayıcınızdan M3U bağlantısı isteyin.',
  },
  'hls-manifest': { en: 'This link is a single stream', tr: 'Bu bağlantı tek bir yayına ait' },
  'hls-manifest-hint': {
    en: 'Ask your provider for the link to your whole channel list.',
    tr: 'Sağlayıcınızdan tüm kanal listenizin bağlantısını isteyin.',
  },
  'empty-playlist': { en: 'The playlist is empty', tr: 'Liste boş' },
  'empty-playlist-hint': {
    en: 'Your provider sent no channels, movies or series.',
    tr: 'Sağlayıcınız hiç kanal, film veya dizi göndermedi.',
  },
  incomplete: { en: 'The playlist looks incomplete', tr: 'Liste eksik görünüyor' },
  'incomplete-hint': {
    en: 'Only part of it arrived, so your library was left as it was.',
    tr: 'Yalnızca bir kısmı geldiği için kitaplığınız değiştirilmedi.',
  },
  'size-limit-exceeded': { en: 'The playlist is too large', tr: 'Liste çok büyük' },
  'size-limit-exceeded-hint': {
    en: 'Ask your provider for a list with fewer categories.',
    tr: 'Sağlayıcınızdan daha az kategori içeren bir liste isteyin.',
  },
  maxEntryCount: {
    en: 'The playlist has more than {{limit}} entries',
    tr: 'Liste {{limit}} içerik sınırını aşıyor',
  },
  maxBodyBytes: {
    en: 'The playlist is larger than {{limit}}',
    tr: 'Liste {{limit}} sınırını aşıyor',
  },
  maxLineLength: {
    en: 'One entry is larger than {{limit}}',
    tr: 'Bir kayıt {{limit}} sınırını aşıyor',
  },
  maxResponseBytes: {
    en: 'The server’s answer is larger than {{limit}}',
    tr: 'Sunucunun yanıtı {{limit}} sınırını aşıyor',
  },
  'maxResponseBytes-hint': {
    en: 'This does not look like a provider API. Check the server URL.',
    tr: 'Bu adres bir sağlayıcı API’sine benzemiyor. Sunucu adresini kontrol edin.',
  },
  'storage-full': { en: 'Your device is out of space', tr: 'Cihazınızda yer kalmadı' },
  'storage-full-hint': {
    en: 'Free up some space, then try again.',
    tr: 'Biraz yer açıp yeniden deneyin.',
  },
  'credentials-missing': { en: 'Enter your details again', tr: 'Bilgilerinizi yeniden girin' },
  'credentials-missing-hint': {
    en: 'Passwords are not copied to a new device. Your favorites and history are safe.',
    tr: 'Şifreler yeni cihaza aktarılmaz. Favorileriniz ve geçmişiniz yerinde duruyor.',
  },
  'file-missing': { en: 'Open your file again', tr: 'Dosyanızı yeniden açın' },
  'file-missing-hint': {
    en: 'This playlist’s M3U file is not on this device. Your favorites and history are safe.',
    tr: 'Bu listenin M3U dosyası bu cihazda yok. Favorileriniz ve geçmişiniz yerinde duruyor.',
  },
  cancelled: { en: 'Loading was cancelled', tr: 'Yükleme iptal edildi' },
  'cancelled-hint': { en: 'Your library was left as it was.', tr: 'Kitaplığınız değiştirilmedi.' },
  unexpected: { en: 'The playlist could not be saved', tr: 'Liste kaydedilemedi' },
  'unexpected-hint': {
    en: 'Your library was left as it was. Try again.',
    tr: 'Kitaplığınız değiştirilmedi. Yeniden deneyin.',
  },
} satisfies Texts;
