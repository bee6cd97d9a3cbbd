name: Neural Control and Coordination
class: 11
examUnits: [Human physiology]
streams: [NEET, MHTCET]
topics:
  - key: nerve-impulse
    name: Neurons, impulses and synapses
    remedy: |-
      Students reverse the ion movements or credit the pump with the action potential. Write three lines: at rest the pump moves three sodium ions out for two potassium ions in, depolarisation is sodium entering, and repolarisation is potassium leaving. The last two are diffusion through channels.
  - key: nervous-system
    name: The brain and nervous system
    remedy: |-
      Functions are commonly assigned to the wrong part of the brain, especially among thalamus, hypothalamus and medulla. Sketch the forebrain, midbrain and hindbrain, and list each part with one job. Afferent fibres arrive at the central nervous system and efferent fibres exit it.
note: |-
  ### The nerve impulse

  A resting axon is negative inside. Its membrane is more permeable to potassium than to sodium, and a pump moves **three sodium ions out for two potassium ions in**. A stimulus lets sodium rush in, reversing the polarity; potassium then leaves and restores it.

  At a **chemical synapse**, vesicles release a transmitter that binds receptors on the next neuron. Electrical synapses pass current directly and are faster.

  ### Organisation

  Afferent fibres carry impulses to the central nervous system, and efferent fibres carry them away. Somatic nerves supply skeletal muscle; autonomic nerves supply involuntary organs.

  ### The brain

  - **Forebrain:** cerebrum, thalamus (relay) and hypothalamus (temperature, hunger and thirst).
  - **Midbrain:** corpora quadrigemina and cerebral aqueduct.
  - **Hindbrain:** pons, cerebellum (coordination) and medulla (breathing and cardiovascular reflexes).

  The corpus callosum joins the cerebral hemispheres. The midbrain, pons and medulla form the brain stem.
formulas:
  - key: sodium-potassium-pump
    name: Sodium-potassium pump
    expression: 'The pump moves three sodium ions out for every two potassium ions in.'
    note: 'Each cycle uses one ATP and helps to maintain the resting gradients.'
  - key: action-potential
    name: Action potential
    expression: 'Sodium entry depolarises the axon, and potassium exit repolarises it.'
    note: 'Both ions move through channels, down their gradients.'
  - key: myelin
    name: Myelin
    expression: 'Schwann cells form the myelin sheath of peripheral axons.'
    note: 'The gaps between adjacent sheaths are the nodes of Ranvier.'
  - key: meninges
    name: Meninges
    expression: 'From outside inwards, the meninges are dura mater, arachnoid and pia mater.'
    note: 'The pia mater touches the brain tissue.'
  - key: hypothalamus
    name: Hypothalamus
    expression: 'The hypothalamus controls body temperature, eating and drinking.'
    note: 'It also secretes hormones and works with the limbic system in emotion.'
  - key: brain-stem
    name: Brain stem
    expression: 'The brain stem consists of the midbrain, pons and medulla oblongata.'
    note: 'The medulla controls respiration, cardiovascular reflexes and gastric secretion.'
questions:
  - key: link-between-hemispheres
    topic: nervous-system
    type: single
    difficulty: 1
    mode: standard
    stem: |-
      Which tract of nerve fibres connects the two cerebral hemispheres?
    options:
      - 'Medulla oblongata'
      - 'Corpus callosum'
      - 'Cerebral aqueduct'
      - 'Corpora quadrigemina'
    answer: 'B'
    solution: |-
      The corpus callosum joins the hemispheres. The corpora quadrigemina are four lobes of the midbrain, and the cerebral aqueduct is a canal through it.
  - key: blocked-channel-toxin
    topic: nerve-impulse
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      A toxin blocks the voltage-gated sodium channels of an axon. Which process fails directly?
    options:
      - 'Leakage of potassium at rest'
      - 'Pumping of sodium out of the axon'
      - 'Maintenance of the resting potential'
      - 'Depolarisation after a stimulus'
    answer: 'D'
    solution: |-
      Depolarisation needs a rapid influx of sodium through these channels. The pump and the potassium leak use other proteins, so the resting potential remains.
  - key: injury-and-thirst
    topic: nervous-system
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      After a head injury, a patient has poor control of body temperature and abnormal thirst and appetite. Which part is most likely to be damaged?
    options:
      - 'Thalamus'
      - 'Pons'
      - 'Hypothalamus'
      - 'Cerebellum'
    answer: 'C'
    solution: |-
      The hypothalamus contains the centres for temperature, eating and drinking. The thalamus above it mainly relays sensory and motor signals.
  - key: peripheral-divisions
    topic: nervous-system
    type: single
    difficulty: 2
    mode: standard
    stem: |-
      Read the two statements and choose the correct option.

      **Statement I:** Afferent fibres carry impulses from tissues to the central nervous system.

      **Statement II:** The autonomic nervous system relays impulses to smooth muscle.
    options:
      - 'Both statements are correct'
      - 'Both statements are incorrect'
      - 'Statement I is correct, but II is incorrect'
      - 'Statement I is incorrect, but II is correct'
    answer: 'A'
    solution: |-
      Afferent fibres are sensory and run towards the central nervous system. Autonomic fibres supply smooth muscle and other involuntary effectors. Both statements are correct.
  - key: one-way-synapse
    topic: nerve-impulse
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Why does an impulse cross a chemical synapse in only one direction?
    options:
      - 'An axon is unable to conduct an impulse towards its own cell body'
      - 'Transmitter is released on one side and its receptors lie on the other'
      - 'The myelin sheath stops current from flowing back across the cleft'
      - 'Transmitter molecules can diffuse only one way through the cleft fluid'
    answer: 'B'
    solution: |-
      Vesicles lie in the presynaptic terminal, while the receptors that start a new impulse are on the postsynaptic membrane. Diffusion has no preferred direction, and an axon stimulated midway conducts both ways.
  - key: match-brain-parts
    topic: nervous-system
    type: single
    difficulty: 3
    mode: standard
    stem: |-
      Match each part of the brain with its role.

      | Part | Role |
      | --- | --- |
      | P. Medulla | 1. Emotion and motivation |
      | Q. Cerebellum | 2. Relay of sensory signals |
      | R. Limbic system | 3. Cardiovascular reflexes |
      | S. Thalamus | 4. Balance and coordination |
    options:
      - 'P-3, Q-4, R-2, S-1'
      - 'P-4, Q-3, R-2, S-1'
      - 'P-4, Q-3, R-1, S-2'
      - 'P-3, Q-4, R-1, S-2'
    answer: 'D'
    solution: |-
      The medulla controls cardiovascular reflexes, and the cerebellum coordinates movement and balance. The limbic system is concerned with emotion, and the thalamus relays signals to the cerebrum.
  - key: pump-charge-balance
    topic: nerve-impulse
    type: single
    difficulty: 4
    mode: standard
    stem: |-
      In a patch of resting axon, sodium-potassium pumps carry 600 potassium ions inwards. Each cycle uses one ATP. How many ATP are used, and what net charge do the pumps move?
    options:
      - '300 ATP; 900 positive charges outwards'
      - '300 ATP; 300 positive charges outwards'
      - '200 ATP; 200 positive charges inwards'
      - '200 ATP; 400 positive charges outwards'
    answer: 'B'
    solution: |-
      Two potassium ions enter per cycle, so there are 300 cycles and 300 ATP are used. These expel 900 sodium ions. The net movement is $900-600=300$ positive charges outwards. Reversing the ratio gives 200 ATP.
  - key: count-synapses-from-delay
    topic: nerve-impulse
    type: single
    difficulty: 5
    mode: standard
    stem: |-
      Stimulating a motor nerve 40 cm and 10 cm from a muscle produces a twitch after 10 ms and 5 ms, respectively. Stimulating a sensory fibre 60 cm from the spinal cord makes the same muscle twitch after 27 ms, through 70 cm of that motor nerve. Both fibres conduct at the same speed, and each synapse in the cord adds 1 ms. Ignoring conduction time within the cord, how many interneurons lie in series in this pathway?
    options:
      - '1'
      - '2'
      - '4'
      - '5'
    answer: 'A'
    solution: |-
      An extra 30 cm takes 5 ms, so the speed is 6 cm per ms. The reflex path has 130 cm of fibre, 90 cm more than the 40 cm trial, so without central synapses the twitch would come at $10+15=25$ ms. This already includes the delay at the muscle. The remaining 2 ms means two synapses, and so one interneuron between the sensory and motor neurons.
