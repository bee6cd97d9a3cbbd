name: Ray Optics and Optical Instruments
class: 12
examUnits: [Optics]
streams: [JEE, NEET, MHTCET]
topics:
  - key: mirrors
    name: Reflection and mirrors
    remedy: |-
      Students use the lens formula for a mirror or give a concave mirror a positive focal length. Draw the incident light from left to right and sign every known distance before substituting. Leave the unknown unsigned, and check the result against a quick ray diagram.
  - key: refraction-and-lenses
    name: Refraction and lenses
    remedy: |-
      Most errors are sign errors, above all for the second radius of a lens and for a virtual object. Take one surface or lens at a time, measure from it along the incident light, and use its image as the next object. In Snell's law measure angles from the normal, and check the critical angle whenever light heads into a rarer medium.
  - key: instruments
    name: Optical instruments
    remedy: |-
      Students use the relaxed-eye formula when the final image is at the near point, or swap the two focal lengths. First note where the final image is, and find the eyepiece's object distance from that. The lens separation is this distance plus the objective's image distance.
note: |-
  ### Signs first

  Measure from the pole or optical centre, with the direction of the incident light **positive**. A real object has $u < 0$. A concave mirror and a diverging lens have $f < 0$. A negative magnification means an inverted image.

  ### Refraction

  - Frequency is unchanged across a boundary; speed and wavelength change.
  - **Total internal reflection** needs light heading from a denser to a rarer medium at more than the critical angle.
  - In a prism $r_1 + r_2 = A$ and $\delta = i + e - A$. At minimum deviation the path is symmetric.

  ### Lenses

  A glass lens is weaker in water, and changes its nature in a liquid optically denser than the glass. Powers of thin lenses in contact add. For separated lenses, the first image is the object of the second lens, and may be virtual.

  ### Instruments

  A compound microscope needs two short focal lengths. A telescope needs a wide objective of long focal length; in normal adjustment its length is $f_o + f_e$.
formulas:
  - key: mirror-equation
    name: Mirror equation
    expression: '$$\frac1v + \frac1u = \frac1f$$'
    note: '$u$ and $v$ are signed object and image distances, $f = R/2$ and $m = -v/u$. For paraxial rays.'
  - key: snells-law
    name: Snell's law
    expression: '$$n_1\sin i = n_2\sin r$$'
    note: '$i$ and $r$ are measured from the normal in the media of indices $n_1$ and $n_2$.'
  - key: critical-angle
    name: Critical angle
    expression: '$$\sin i_c = \frac{n_2}{n_1}$$'
    note: 'For light travelling from index $n_1$ towards a smaller index $n_2$.'
  - key: shift-by-a-slab
    name: Shift by a slab
    expression: '$$s = t\left(1 - \frac1n\right)$$'
    note: 'For a slab of thickness $t$ and index $n$ in air, at near-normal incidence.'
  - key: spherical-surface
    name: Spherical surface
    expression: '$$\frac{n_2}{v} - \frac{n_1}{u} = \frac{n_2 - n_1}{R}$$'
    note: 'Paraxial light passes from index $n_1$ into $n_2$; $R$ is the signed radius of curvature.'
  - key: lens-makers-formula
    name: Lens maker's formula
    expression: '$$\frac1f = (n - 1)\left(\frac1{R_1} - \frac1{R_2}\right)$$'
    note: '$n$ is the index of the thin lens relative to its surroundings. Light meets the surface of signed radius $R_1$ first.'
  - key: thin-lens-equation
    name: Thin lens equation
    expression: '$$\frac1v - \frac1u = \frac1f$$'
    note: 'The magnification is $v/u$. The power is $1/f$ dioptres when $f$ is in metres.'
  - key: prism-at-minimum-deviation
    name: Prism at minimum deviation
    expression: '$$n = \frac{\sin\frac{A + \delta_m}{2}}{\sin\frac A2}$$'
    note: '$A$ is the prism angle and $\delta_m$ the minimum deviation. For a thin prism $\delta = (n - 1)A$.'
  - key: compound-microscope
    name: Compound microscope
    expression: '$$m \approx \frac{L}{f_o}\cdot\frac{D}{f_e}$$'
    note: 'Final image at infinity. $L$ is the distance between the inner foci and $D = 25\,\mathrm{cm}$.'
  - key: astronomical-telescope
    name: Astronomical telescope
    expression: '$$m = \frac{f_o}{f_e}$$'
    note: 'Magnitude of the angular magnification in normal adjustment; $o$ is the objective and $e$ the eyepiece.'
questions:
  - key: convex-mirror-image
    topic: mirrors
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      The image of a real object in a convex mirror is always
    options:
      - 'real, inverted and diminished'
      - 'virtual, erect and magnified'
      - 'virtual, erect and diminished'
      - 'virtual, inverted and diminished'
    answer: 'C'
    solution: |-
      With $f > 0$ and $u < 0$, the magnification $m = f/(f - u)$ lies between 0 and 1. The image is erect and smaller, and lies behind the mirror, so it is virtual.
  - key: shaving-mirror-radius
    topic: mirrors
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A concave mirror forms an erect image, 2.5 times life size, of a face $18\,\mathrm{cm}$ in front of it. The magnitude of its radius of curvature is
    options:
      - '$30\,\mathrm{cm}$'
      - '$25.7\,\mathrm{cm}$'
      - '$90\,\mathrm{cm}$'
      - '$60\,\mathrm{cm}$'
    answer: 'D'
    solution: |-
      $m = -v/u = 2.5$ with $u = -18\,\mathrm{cm}$ gives $v = 45\,\mathrm{cm}$. Then $1/f = 1/45 - 1/18 = -1/30$, so $|R| = 2|f| = 60\,\mathrm{cm}$. Treating the image as real gives $25.7\,\mathrm{cm}$.
  - key: image-speed-in-mirror
    topic: mirrors
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A bead moves along the axis of a fixed concave mirror of focal length $12\,\mathrm{cm}$, towards the mirror at $2\,\mathrm{cm\,s^{-1}}$. When the bead is $16\,\mathrm{cm}$ from the mirror, its image moves at
    options:
      - '$18\,\mathrm{cm\,s^{-1}}$ away from the mirror'
      - '$18\,\mathrm{cm\,s^{-1}}$ towards the mirror'
      - '$6.0\,\mathrm{cm\,s^{-1}}$ away from the mirror'
      - '$6.0\,\mathrm{cm\,s^{-1}}$ towards the mirror'
    answer: 'A'
    solution: |-
      For $u = -16\,\mathrm{cm}$, $v = -48\,\mathrm{cm}$. Differentiating the mirror equation gives $\dot v = -(v/u)^2\dot u = -18\,\mathrm{cm\,s^{-1}}$. So $v$ becomes more negative and the real image recedes. The factor 3, rather than 9, applies to motion across the axis.
  - key: ray-through-window-pane
    topic: refraction-and-lenses
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A ray passes obliquely through a thick window pane with parallel faces and air on both sides. Compared with the incident ray, the emerging ray is
    options:
      - 'parallel, but shifted sideways'
      - 'on exactly the same straight line'
      - 'turned towards the normal'
      - 'turned away from the normal'
    answer: 'A'
    solution: |-
      The ray bends towards the normal on entering and away from it by the same angle on leaving. Its direction is restored, but its slanting path in the glass has shifted it sideways.
  - key: thin-glass-wedge
    topic: refraction-and-lenses
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A thin glass prism of angle $5^\circ$ and refractive index $1.6$ is in air. It deviates a ray at near-normal incidence through
    options:
      - '$8^\circ$'
      - '$3^\circ$'
      - '$6^\circ$'
      - '$13^\circ$'
    answer: 'B'
    solution: |-
      For a thin prism $\delta = (n - 1)A$, which is $0.6 \times 5^\circ = 3^\circ$. Using $nA$ gives $8^\circ$.
  - key: fibre-core-condition
    topic: refraction-and-lenses
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      An optical fibre guides light by total internal reflection. Let $n_1$ be the index of its core, $n_2$ that of its cladding, $i$ the angle of incidence at their boundary and $i_c$ the critical angle. Which conditions must hold?
    options:
      - '$n_1 < n_2$ and $i < i_c$'
      - '$n_1 > n_2$ and $i < i_c$'
      - '$n_1 > n_2$ and $i > i_c$'
      - '$n_1 < n_2$ and $i > i_c$'
    answer: 'C'
    solution: |-
      Total internal reflection occurs only when light in the optically denser medium meets the boundary at more than the critical angle. The light is in the core, so $n_1 > n_2$ and $i > i_c$.
  - key: speed-in-crystal
    topic: refraction-and-lenses
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Light travels at $1.25 \times 10^8\,\mathrm{m\,s^{-1}}$ in a crystal. With $c = 3 \times 10^8\,\mathrm{m\,s^{-1}}$, the refractive index of the crystal is
    options:
      - '$1.55$'
      - '$2.40$'
      - '$0.42$'
      - '$1.75$'
    answer: 'B'
    solution: |-
      $n = c/v = 3/1.25 = 2.40$. Inverting the ratio gives $0.42$.
  - key: lamp-at-focus
    topic: refraction-and-lenses
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      A point lamp is placed at the principal focus of a thin converging lens. The paraxial rays that leave the lens
    options:
      - 'meet at twice the focal length from it'
      - 'seem to diverge from its optical centre'
      - 'meet at the focus on the other side'
      - 'run parallel to the principal axis'
    answer: 'D'
    solution: |-
      With $u = -f$, the lens equation gives $1/v = 1/f - 1/f = 0$. The image is at infinity, so the rays leave parallel to the axis.
  - key: coin-under-two-liquids
    topic: refraction-and-lenses
    type: numeric
    difficulty: 2
    mode: standard
    stem: |-
      A coin lies under $16\,\mathrm{cm}$ of water ($n = 4/3$), on which floats $9\,\mathrm{cm}$ of oil ($n = 1.5$). Seen from directly above, how far below the top surface of the oil does it appear, in centimetres?
    answer: '18'
    solution: |-
      Each layer contributes its thickness divided by its own index: $16/(4/3) + 9/1.5 = 12 + 6 = 18\,\mathrm{cm}$. The remaining $7\,\mathrm{cm}$ is the apparent rise, not the apparent depth.
  - key: lenses-in-contact
    topic: refraction-and-lenses
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A thin converging lens of focal length $20\,\mathrm{cm}$ is in contact with a thin diverging lens of focal length $50\,\mathrm{cm}$. The power of the pair is
    options:
      - '$+3.0\,\mathrm{D}$'
      - '$-3.3\,\mathrm{D}$'
      - '$+7.0\,\mathrm{D}$'
      - '$-3.0\,\mathrm{D}$'
    answer: 'A'
    solution: |-
      The powers are $+5\,\mathrm{D}$ and $-2\,\mathrm{D}$, and they add to $+3\,\mathrm{D}$. Adding the focal lengths instead gives $-3.3\,\mathrm{D}$.
  - key: diverging-lens-image-height
    topic: refraction-and-lenses
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A pin $5\,\mathrm{cm}$ tall stands on the axis of a diverging lens of focal length $24\,\mathrm{cm}$, at $36\,\mathrm{cm}$ from it. The image is
    options:
      - 'inverted and $2\,\mathrm{cm}$ tall'
      - 'erect and $2\,\mathrm{cm}$ tall'
      - 'inverted and $10\,\mathrm{cm}$ tall'
      - 'erect and $10\,\mathrm{cm}$ tall'
    answer: 'B'
    solution: |-
      $1/v = -1/24 - 1/36$ gives $v = -14.4\,\mathrm{cm}$. So $m = v/u = +0.4$ and the image is erect and $2\,\mathrm{cm}$ tall. Taking $f$ as positive gives an inverted $10\,\mathrm{cm}$ image.
  - key: ray-inclined-to-surface
    topic: refraction-and-lenses
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A ray in air strikes a flat block of refractive index $\sqrt3$, making $30^\circ$ with the surface. On entering the block it is deviated through
    options:
      - '$45^\circ$'
      - '$30^\circ$'
      - '$13^\circ$'
      - '$60^\circ$'
    answer: 'B'
    solution: |-
      The angle of incidence, measured from the normal, is $60^\circ$. Then $\sin r = \sin60^\circ/\sqrt3 = 1/2$, so $r = 30^\circ$ and the deviation is $i - r = 30^\circ$. Taking $i = 30^\circ$ gives about $13^\circ$.
  - key: prism-emergence-angle
    topic: refraction-and-lenses
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A ray enters a prism of angle $60^\circ$ at an angle of incidence of $56^\circ$ and is deviated through $39^\circ$ in all. Its angle of emergence is
    options:
      - '$77^\circ$'
      - '$35^\circ$'
      - '$43^\circ$'
      - '$56^\circ$'
    answer: 'C'
    solution: |-
      From $\delta = i + e - A$, $e = 39^\circ + 60^\circ - 56^\circ = 43^\circ$. The angles $e$ and $i$ are equal only at minimum deviation.
  - key: lens-in-dense-liquid
    topic: refraction-and-lenses
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A thin glass lens ($n = 1.5$) has focal length $+15\,\mathrm{cm}$ in air. Its focal length in a liquid of refractive index $1.8$ is
    options:
      - '$+37.5\,\mathrm{cm}$'
      - '$+45\,\mathrm{cm}$'
      - '$-25\,\mathrm{cm}$'
      - '$-45\,\mathrm{cm}$'
    answer: 'D'
    solution: |-
      Write $K = 1/R_1 - 1/R_2$. In air $1/15 = 0.5K$, so $K = 2/15$. In the liquid $1/f = (1.5/1.8 - 1)K = -1/45$, so the lens diverges with $f = -45\,\mathrm{cm}$. Using the difference of the indices instead of their ratio gives $-25\,\mathrm{cm}$.
  - key: disc-hides-lamp
    topic: refraction-and-lenses
    type: numeric
    difficulty: 3
    mode: standard
    stem: |-
      A point lamp is $24\,\mathrm{cm}$ below the surface of a wide tank of liquid of refractive index $5/3$. Find the least radius, in centimetres, of an opaque disc on the surface that stops all direct light from the lamp from entering the air.
    answer: '18'
    solution: |-
      Light escapes only within the critical angle. Here $\sin i_c = 3/5$, so $\tan i_c = 3/4$ and the radius is $24\tan i_c = 18\,\mathrm{cm}$. Using the sine in place of the tangent gives $14.4\,\mathrm{cm}$.
  - key: rounded-glass-rod
    topic: refraction-and-lenses
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      One end of a long glass rod ($n = 1.6$) is a convex spherical surface of radius $6\,\mathrm{cm}$. A point object is in air on the axis, $30\,\mathrm{cm}$ from that end. Measured from the pole, its paraxial image is
    options:
      - '$24\,\mathrm{cm}$ outside the rod'
      - '$12\,\mathrm{cm}$ inside the rod'
      - '$15\,\mathrm{cm}$ inside the rod'
      - '$24\,\mathrm{cm}$ inside the rod'
    answer: 'D'
    solution: |-
      With $u = -30\,\mathrm{cm}$ and $R = +6\,\mathrm{cm}$, $1.6/v + 1/30 = 0.6/6$. So $1.6/v = 1/15$ and $v = +24\,\mathrm{cm}$, inside the glass. Dropping the factor $1.6$ gives $15\,\mathrm{cm}$.
  - key: converging-beam-intercepted
    topic: refraction-and-lenses
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A beam converges towards a point P. A diverging lens of focal length $30\,\mathrm{cm}$ is put in its path, $10\,\mathrm{cm}$ before P, with P on its axis. The beam now
    options:
      - 'converges $15\,\mathrm{cm}$ beyond the lens'
      - 'converges $7.5\,\mathrm{cm}$ beyond the lens'
      - 'diverges from $15\,\mathrm{cm}$ before the lens'
      - 'diverges from $7.5\,\mathrm{cm}$ before the lens'
    answer: 'A'
    solution: |-
      P is a virtual object, so $u = +10\,\mathrm{cm}$. Then $1/v = -1/30 + 1/10 = 1/15$: a real image forms $15\,\mathrm{cm}$ beyond the lens. Treating P as a real object gives $v = -7.5\,\mathrm{cm}$.
  - key: half-covered-lens
    topic: refraction-and-lenses
    type: multi
    difficulty: 3
    mode: standard
    stem: |-
      A thin converging glass lens forms a sharp image of a small red object on a screen. Which of the following statements are correct?
    options:
      - 'If the object moves farther from the lens, the screen must also move farther from it.'
      - 'Covering the upper half of the lens dims the image but leaves it whole.'
      - 'Covering the upper half of the lens removes the lower half of the image.'
      - 'For a blue object at the same position, the screen must move towards the lens.'
    answer: 'B, D'
    solution: |-
      Every part of the lens receives light from every point of the object, so covering half only reduces the brightness. Glass has a higher index for blue, so $f$ and the image distance are smaller. When the object recedes, its real image moves towards the focus, that is, nearer the lens.
  - key: two-sharp-lens-positions
    topic: refraction-and-lenses
    type: numeric
    difficulty: 4
    mode: standard
    stem: |-
      An object and a screen are fixed $100\,\mathrm{cm}$ apart. A thin converging lens forms sharp images on the screen from two positions, and the images are $9\,\mathrm{cm}$ and $4\,\mathrm{cm}$ tall. Find the focal length in centimetres.
    answer: '24'
    solution: |-
      The two positions interchange the object and image distances, so the magnifications have sizes $m$ and $1/m$. Thus $m^2 = 9/4$ and $m = 3/2$. The distances add to $100\,\mathrm{cm}$, so they are $40\,\mathrm{cm}$ and $60\,\mathrm{cm}$, and $f = 40 \times 60/100 = 24\,\mathrm{cm}$.
  - key: separated-lens-pair
    topic: refraction-and-lenses
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A point object O and two thin coaxial lenses are arranged as shown. Where is the final image, measured from the diverging lens?

      ![Object O is 30 cm to the left of a lens of focal length +20 cm; a lens of focal length -30 cm is 40 cm to the right of the first lens](../figures/physics-separated-lens-pair.svg)
    options:
      - '$12\,\mathrm{cm}$ to its right'
      - '$12\,\mathrm{cm}$ to its left'
      - '$60\,\mathrm{cm}$ to its right'
      - '$60\,\mathrm{cm}$ to its left'
    answer: 'C'
    solution: |-
      For the first lens $1/v = 1/20 - 1/30$, so $v = 60\,\mathrm{cm}$. That point is $20\,\mathrm{cm}$ beyond the second lens and is a virtual object for it. Then $1/v = -1/30 + 1/20$ gives $v = +60\,\mathrm{cm}$. Using $u = -20\,\mathrm{cm}$ gives the wrong image $12\,\mathrm{cm}$ to the left.
  - key: liquid-on-prism-face
    topic: refraction-and-lenses
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A ray enters face PQ of a glass prism ($n = 1.6$) normally, as shown. The angle at Q is $90^\circ$ and the angle at P is $60^\circ$. Face PR is covered by a liquid of refractive index $1.3$, and the other faces are in air. Taking $\sin 53^\circ = 0.8$, the angle between the incident direction and the ray that first leaves the glass is

      ![A right-angled prism PQR with a layer of liquid on its hypotenuse PR and a ray entering PQ at right angles](../figures/physics-prism-with-liquid-layer.svg)
    options:
      - '$37^\circ$'
      - '$53^\circ$'
      - '$60^\circ$'
      - '$83^\circ$'
    answer: 'A'
    solution: |-
      The ray meets PR at an angle of incidence of $60^\circ$. As $1.6\sin 60^\circ \approx 1.39$ exceeds $1.3$, it is totally reflected and turns through $60^\circ$.

      It then meets QR at $30^\circ$, so $\sin r = 0.8$ and $r = 53^\circ$. This turns it back by $23^\circ$, leaving a deviation of $37^\circ$. Adding the two turns, which are in opposite senses, gives $83^\circ$.
  - key: silvered-equiconvex-lens
    topic: refraction-and-lenses
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A thin equiconvex lens has a focal length of $20\,\mathrm{cm}$ in air. After its back face is silvered, a pin on the axis $12\,\mathrm{cm}$ in front of it coincides with its own inverted image. The refractive index of the glass is
    options:
      - '$1.30$'
      - '$1.43$'
      - '$1.60$'
      - '$1.75$'
    answer: 'D'
    solution: |-
      The system acts as a concave mirror with the pin at its centre of curvature, so $F = 6\,\mathrm{cm}$. Light crosses the lens twice, so $1/6 = 2/20 + 2/R$ and $R = 30\,\mathrm{cm}$.

      Then $1/20 = 2(n - 1)/30$ gives $n = 1.75$. Counting the lens once gives $1.43$.
  - key: slab-behind-lens
    topic: refraction-and-lenses
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A thin converging lens of focal length $20\,\mathrm{cm}$ images an object on a screen $33\,\mathrm{cm}$ behind the lens. A glass slab $9\,\mathrm{cm}$ thick ($n = 1.5$) is then put between the lens and the screen, normal to the axis. For a sharp image on the same screen, the distance of the object from the lens must be
    options:
      - '$77\,\mathrm{cm}$'
      - '$60\,\mathrm{cm}$'
      - '$51\,\mathrm{cm}$'
      - '$45\,\mathrm{cm}$'
    answer: 'B'
    solution: |-
      The slab moves the image away from the lens by $9(1 - 1/1.5) = 3\,\mathrm{cm}$. The lens alone must therefore focus at $30\,\mathrm{cm}$. Then $1/u = 1/30 - 1/20$ and $u = -60\,\mathrm{cm}$. Applying the shift in the wrong direction gives $45\,\mathrm{cm}$.
  - key: lens-above-submerged-mirror
    topic: refraction-and-lenses
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A concave mirror of radius of curvature $40\,\mathrm{cm}$ lies face up in a tank, with its pole under $16\,\mathrm{cm}$ of a liquid. A thin converging lens of focal length $20\,\mathrm{cm}$ is held on the same vertical axis, $45\,\mathrm{cm}$ above the surface. A pin $60\,\mathrm{cm}$ above the lens coincides with the image formed by light that returns from the mirror. The refractive index of the liquid is
    options:
      - '$1.29$'
      - '$1.50$'
      - '$1.60$'
      - '$2.67$'
    answer: 'C'
    solution: |-
      For the lens $1/v = 1/20 - 1/60$, so the rays cross $30\,\mathrm{cm}$ below it, which is $15\,\mathrm{cm}$ above the liquid. After entering the liquid they seem to come from a height of $15n$.

      They retrace their paths if this point is the centre of curvature, $40 - 16 = 24\,\mathrm{cm}$ above the surface. So $n = 24/15 = 1.60$. Multiplying the whole $31\,\mathrm{cm}$ to the mirror by $n$ gives $1.29$.
  - key: half-silvered-sphere
    topic: refraction-and-lenses
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A glass sphere ($n = 1.5$) of radius $12\,\mathrm{cm}$ in air has its far half silvered. A narrow parallel beam enters along the axis of symmetry, is reflected once and leaves through the front. The final image is
    options:
      - 'virtual, $20\,\mathrm{cm}$ behind the front pole'
      - 'virtual, $8.6\,\mathrm{cm}$ behind the front pole'
      - 'real, $30\,\mathrm{cm}$ in front of the front pole'
      - 'virtual, $30\,\mathrm{cm}$ behind the front pole'
    answer: 'D'
    solution: |-
      On entry $1.5/v = 0.5/12$, so $v = 36\,\mathrm{cm}$, which is $12\,\mathrm{cm}$ behind the silvered pole.

      At the mirror $u = +12\,\mathrm{cm}$ and $f = -6\,\mathrm{cm}$, so $v = -4\,\mathrm{cm}$. This image is $20\,\mathrm{cm}$ from the front pole.

      On leaving, with the new direction of travel positive, $u = -20\,\mathrm{cm}$ and $R = -12\,\mathrm{cm}$. Then $1/v + 1.5/20 = 0.5/12$ gives $v = -30\,\mathrm{cm}$: a virtual image $30\,\mathrm{cm}$ behind the front pole.
  - key: split-lens-images
    topic: refraction-and-lenses
    type: numeric
    difficulty: 5
    mode: standard
    stem: |-
      A thin converging lens of focal length $15\,\mathrm{cm}$ is cut along a diameter. Each half is moved $1\,\mathrm{mm}$ away from the original axis, at right angles to the cut, and the gap is blocked. A point source is on the original axis, $20\,\mathrm{cm}$ before the halves. An uncut converging lens of focal length $20\,\mathrm{cm}$ is centred on that axis, $90\,\mathrm{cm}$ beyond the halves. Find the separation of the two final images in millimetres.
    answer: '16'
    solution: |-
      Each half has $u = -20\,\mathrm{cm}$, $v = 60\,\mathrm{cm}$ and $m = -3$. The source is $1\,\mathrm{mm}$ to one side of that half's own axis, so its image is $3\,\mathrm{mm}$ to the other side, which is $4\,\mathrm{mm}$ from the original axis. The two images are $8\,\mathrm{mm}$ apart.

      They lie $30\,\mathrm{cm}$ before the second lens, which gives $v = 60\,\mathrm{cm}$ and $m = -2$. The final separation is $16\,\mathrm{mm}$. Forgetting that the axes of the halves have moved gives $12\,\mathrm{mm}$.
  - key: lens-as-tank-window
    topic: refraction-and-lenses
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      A thin equiconvex lens ($n = 1.5$) of focal length $20\,\mathrm{cm}$ in air is sealed into the wall of a long tank, with air on one side and water ($n = 4/3$) on the other. An object $2\,\mathrm{cm}$ tall stands on the axis in the air, $90\,\mathrm{cm}$ from the lens. Its image in the water is
    options:
      - '$60\,\mathrm{cm}$ from the lens and $1.33\,\mathrm{cm}$ tall'
      - '$60\,\mathrm{cm}$ from the lens and $1.00\,\mathrm{cm}$ tall'
      - '$45\,\mathrm{cm}$ from the lens and $0.75\,\mathrm{cm}$ tall'
      - '$45\,\mathrm{cm}$ from the lens and $1.00\,\mathrm{cm}$ tall'
    answer: 'B'
    solution: |-
      In air $1/20 = 0.5 \times 2/R$, so $R = 20\,\mathrm{cm}$. The two surfaces now have powers $0.5/20$ and $(4/3 - 1.5)/(-20)$, which add to $1/30$.

      So $\frac{4/3}{v} + \frac1{90} = \frac1{30}$ and $v = 60\,\mathrm{cm}$.

      With different media on the two sides, $m = \frac{n_1v}{n_2u} = -\frac12$, so the image is $1\,\mathrm{cm}$ tall. Using $m = v/u$ gives $1.33\,\mathrm{cm}$.
  - key: prism-limiting-incidence
    topic: refraction-and-lenses
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Light in air enters one face of a prism of angle $60^\circ$ from the base side of the normal. As the angle of incidence is reduced, the ray just stops emerging from the second face when this angle reaches $45^\circ$. The square of the refractive index of the prism is
    options:
      - '$2 + \frac{2\sqrt2}{3}$'
      - '$2 + \frac{\sqrt2}{3}$'
      - '$2 - \frac{2\sqrt2}{3}$'
      - '$\frac32 + \frac{2\sqrt2}{3}$'
    answer: 'A'
    solution: |-
      At the limit $r_2 = i_c$, so $\sin45^\circ = n\sin(60^\circ - i_c)$. Use $n\sin i_c = 1$ and $n\cos i_c = \sqrt{n^2 - 1}$:

      $$\frac1{\sqrt2} = \frac{\sqrt3}{2}\sqrt{n^2 - 1} - \frac12$$

      Thus $n^2 - 1 = (\sqrt2 + 1)^2/3 = 1 + \frac{2\sqrt2}{3}$, and $n^2 = 2 + \frac{2\sqrt2}{3}$.
  - key: telescope-focal-lengths
    topic: instruments
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      An astronomical telescope in normal adjustment is $84\,\mathrm{cm}$ long and has magnifying power 20. The focal length of its eyepiece is
    options:
      - '$4.2\,\mathrm{cm}$'
      - '$80\,\mathrm{cm}$'
      - '$4.0\,\mathrm{cm}$'
      - '$4.4\,\mathrm{cm}$'
    answer: 'C'
    solution: |-
      $f_o = 20f_e$ and $f_o + f_e = 84\,\mathrm{cm}$, so $f_e = 4.0\,\mathrm{cm}$. Taking the whole length as $f_o$ gives $4.2\,\mathrm{cm}$.
  - key: magnifier-two-adjustments
    topic: instruments
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      A magnifying glass held close to the eye has magnifying power 7.25 when the image is at the near point, $25\,\mathrm{cm}$ away. For viewing with a relaxed eye, how far from the lens must the object be?
    options:
      - '$3.45\,\mathrm{cm}$'
      - '$4.00\,\mathrm{cm}$'
      - '$6.25\,\mathrm{cm}$'
      - '$3.03\,\mathrm{cm}$'
    answer: 'B'
    solution: |-
      $1 + 25/f = 7.25$ gives $f = 4\,\mathrm{cm}$. A relaxed eye needs the image at infinity, so the object goes at the focus. The distance $3.45\,\mathrm{cm}$ is for the image at the near point.
  - key: microscope-near-point
    topic: instruments
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      A compound microscope has an objective of focal length $1.5\,\mathrm{cm}$ and an eyepiece of focal length $6.25\,\mathrm{cm}$, set $20\,\mathrm{cm}$ apart. With the final image $25\,\mathrm{cm}$ from the eyepiece, at the near point, the magnitude of its magnifying power is
    options:
      - '$67$'
      - '$50$'
      - '$36$'
      - '$45$'
    answer: 'D'
    solution: |-
      For the eyepiece $1/u = -1/25 - 1/6.25$, so $u = -5\,\mathrm{cm}$ and it magnifies 5 times. The objective's image distance is then $15\,\mathrm{cm}$, and it magnifies $15/1.5 - 1 = 9$ times. The product is 45. Using $D/f_e = 4$ for the eyepiece gives 36.
