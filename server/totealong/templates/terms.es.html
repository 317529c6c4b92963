{% extends "base.html" %}

{% block title %}Términos{% endblock %}

{% block content %}
<section class="introduction">
  <h1>{{ self.title() }}</h1>
  <p>Al crear una cuenta o usar Totealong, aceptas estos términos.</p>
</section>

<section class="card">
  <h2>Qué es Totealong</h2>
  <p>Totealong es una app gratuita que ayuda a personas que se conocen a compartir mandados. No es
    una tienda, un servicio de entregas ni un empleador. Cada mandado es un favor entre tú y la
    gente de tu círculo.</p>
</section>

<section class="card">
  <h2>Tu cuenta</h2>
  <ul>
    <li>Debes tener al menos 13 años y, si tienes menos de 18, el permiso de tu madre, padre o
      tutor.</li>
    <li>Usa un nombre que tu círculo reconozca y protege tu correo: con él inicias sesión.</li>
    <li>Invita solo a gente que conoces. Cualquiera que tenga un enlace compartido puede unirse
      hasta que venza o lo desactive quien administra el círculo.</li>
  </ul>
</section>

<section class="card">
  <h2>Dinero</h2>
  <ul>
    <li>Totealong suma los recibos y abre Venmo o Zelle. Nunca guarda ni mueve dinero, y no cobra
      comisión.</li>
    <li>Un recibo aparece como pagado porque uno de ustedes lo marcó así. Revisa el monto y el
      destinatario antes de pagar.</li>
    <li>Los reembolsos y desacuerdos se resuelven entre ustedes.</li>
  </ul>
</section>

<section class="card">
  <h2>Sé buen vecino</h2>
  <ul>
    <li>No toleramos acoso, odio, amenazas, contenido sexual, estafas ni spam.</li>
    <li>No le pidas a nadie que compre algo ilegal o algo que tú no tengas permitido comprar.</li>
    <li>No uses la app mientras manejas. Si tienes alergias, revisa las etiquetas.</li>
    <li>Puedes bloquear a cualquiera y reportar a una persona o un mensaje. Revisamos los reportes y
      podemos quitar contenido o cerrar una cuenta que incumpla estos términos.</li>
  </ul>
</section>

<section class="card">
  <h2>Tu contenido</h2>
  <p>Lo que escribes y subes sigue siendo tuyo. Nos permites guardarlo y mostrarlo a las personas
    con quienes lo compartes, solo para que la app funcione.</p>
</section>

<section class="card">
  <h2>Sin garantías</h2>
  <p>Totealong se ofrece tal como está. Los datos de las tiendas pueden tener errores, y las
    notificaciones y llegadas pueden retrasarse o perderse. Hasta donde la ley lo permita, no somos
    responsables de las compras, entregas o pagos entre usuarios.</p>
</section>

<section class="card">
  <h2>Bajas, cambios y preguntas</h2>
  <p>Puedes eliminar tu cuenta en Perfil cuando quieras. Esta página siempre muestra los términos
    vigentes. Escríbenos a <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
</section>
{% endblock %}
