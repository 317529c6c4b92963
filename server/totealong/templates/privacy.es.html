{% extends "base.html" %}

{% block title %}Privacidad{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>Totealong es para personas que ya se conocen. No tiene anuncios, rastreo ni perfiles públicos,
    y nunca vendemos tus datos.</p>
</section>

<section class="card">
  <h2>Qué guardamos</h2>
  <ul>
    <li><strong>Tu cuenta:</strong> tu correo, nombre e idioma, además de la dirección, los datos de
      Venmo y Zelle y el compañero de mandados que decidas agregar.</li>
    <li><strong>Tu número de teléfono,</strong> solo si lo verificas. Guardamos una versión
      codificada, para reconocer tus invitaciones, y sus últimos dígitos, para mostrarte cuál
      es.</li>
    <li><strong>Lo que haces en la app:</strong> círculos, mandados, listas, notas del tablero,
      favoritos, mensajes, fotos, recibos, tiendas que agregas, bloqueos y reportes.</li>
    <li><strong>Tus dispositivos:</strong> un registro de sesión de cada uno y un identificador para
      enviarle notificaciones.</li>
  </ul>
</section>

<section class="card">
  <h2>Quién ve qué</h2>
  <ul>
    <li>Tu nombre, dirección, datos de pago y favoritos: tus amigos, es decir, quienes hoy comparten
      un círculo contigo.</li>
    <li>Tu correo de acceso y tu número verificado: ningún otro usuario. Si también usas uno para
      Zelle, tus amigos lo ven ahí.</li>
    <li>Un mandado: los círculos donde lo publicas. Una lista que envías, sus fotos y su recibo: tú
      y quien hace el mandado.</li>
    <li>Mi lista: tú, y una persona de tu hogar si los dos aceptan.</li>
    <li>El chat y el tablero de un círculo: sus miembros actuales. Un chat directo: ustedes
      dos.</li>
    <li>Un mensaje en el chat de un mandado: quienes comparten contigo uno de los círculos de ese
      mandado.</li>
    <li>Un enlace de invitación muestra el nombre del círculo y el de quien invita a cualquiera que
      lo tenga.</li>
    <li>Quien deja de ser tu amigo conserva tu nombre, los recibos y mensajes directos que
      compartieron y, mientras te deba dinero, tus datos de pago. Ya no ve tu dirección.</li>
    <li>Los mensajes viajan cifrados a nuestro servidor, pero no de extremo a extremo. Cuando
      alguien reporta un mensaje, lo leemos.</li>
  </ul>
</section>

<section class="card">
  <h2>Ubicación</h2>
  <ul>
    <li>Tu ubicación exacta se queda en tu teléfono. Con tu permiso, el teléfono la usa, incluso con
      la app cerrada, para notar cuándo llegas a una tienda o sales de ella y para avisarte cerca de
      un favorito.</li>
    <li>Las búsquedas de tiendas nos envían tu ubicación redondeada a unos 2 km. No la
      guardamos.</li>
    <li>Tu círculo ve que llegaste y a qué hora, nunca dónde estás. Si pones en el mapa una tienda
      que faltaba, guardamos su ubicación y tus amigos la ven. Puedes
      moverla o quitarla en Perfil.</li>
  </ul>
</section>

<section class="card">
  <h2>Contactos</h2>
  <p>Tus contactos se leen solo en tu teléfono y solo mientras invitas. Recibimos únicamente los
    números que eliges, los guardamos codificados y los borramos cuando vence la invitación, a los
    30 días. El mensaje lo envías tú, desde tu teléfono.</p>
</section>

<section class="card">
  <h2>Otras empresas</h2>
  <ul>
    <li>Mapbox dibuja el mapa de la tienda, así que recibe tu dirección IP y la zona que se muestra.
      Su telemetría de ubicación está desactivada.</li>
    <li>Las notificaciones pasan por Apple o Google. Los códigos de acceso y de verificación pasan
      por proveedores de correo y de telefonía.</li>
    <li>Los pagos se hacen en Venmo o en la app de tu banco. Nunca vemos los datos de tu banco ni de
      tu tarjeta.</li>
  </ul>
</section>

<section class="card">
  <h2>Tus opciones</h2>
  <ul>
    <li>En Perfil puedes cambiar tus datos, exportarlos o eliminar tu cuenta. También puedes
      <a href="/account-deletion?lang={{ language }}">eliminar tu cuenta en la web</a>.</li>
    <li>Al eliminarla se borran tu perfil, mensajes, lista, fotos y videos. La otra persona conserva
      sus recibos, pero sin tu nombre. Los reportes se conservan, con los mensajes que citan.</li>
    <li>La ubicación, los contactos, las fotos y las notificaciones son opcionales, y puedes
      desactivarlos en la configuración de tu teléfono.</li>
  </ul>
</section>

<section class="card">
  <h2>Preguntas</h2>
  <p>Escríbenos a <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</section>
{% endblock %}
